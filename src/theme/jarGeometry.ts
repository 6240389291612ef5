import type { ColorScheme } from './palettes';

export const JAR_WIDTH = 120;
export const JAR_HEIGHT = 142;

export const JAR_GLASS_PATH =
  'M34 22H86V28C86 34 106 38 106 58V112C106 126 98 134 84 134H36C22 134 14 126 14 112V58C14 38 34 34 34 28Z';

export const JAR_COLORS = {
  cork: '#D5A673',
  corkShade: '#BD8B58',
  coinEdge: '#D9982B',
  coinFace: '#FFD56E',
  coinRim: '#E9AE3E',
} as const;

/** One SVG path, with the attribute names of react-native-svg. */
export interface JarShape {
  d: string;
  fill: string;
  opacity?: number;
  stroke?: string;
  strokeWidth?: number;
}

/** In drawing order. contents is clipped to JAR_GLASS_PATH; strokes have round caps. */
export interface JarLayers {
  back: JarShape[];
  contents: JarShape[];
  front: JarShape[];
}

export interface Coin {
  x: number;
  y: number;
  degrees: number;
}

const EMPTY_LEVEL_Y = 134;
const FULL_LEVEL_Y = 26;

const COINS: Coin[] = [
  { x: 34, y: 121, degrees: -14 },
  { x: 58, y: 123, degrees: 4 },
  { x: 84, y: 121, degrees: 16 },
  { x: 46, y: 107, degrees: 20 },
  { x: 72, y: 107, degrees: -18 },
  { x: 31, y: 93, degrees: -8 },
  { x: 60, y: 91, degrees: 8 },
  { x: 88, y: 92, degrees: -22 },
  { x: 44, y: 76, degrees: -20 },
  { x: 75, y: 74, degrees: 14 },
  { x: 56, y: 60, degrees: 10 },
  { x: 86, y: 58, degrees: -12 },
  { x: 66, y: 44, degrees: -8 },
];

/** Returns the y coordinate of the liquid's surface for percent from 0 to 100. */
export function getFillLevelY(percent: number): number {
  return EMPTY_LEVEL_Y - ((EMPTY_LEVEL_Y - FULL_LEVEL_Y) * percent) / 100;
}

export function listSubmergedCoins(percent: number): Coin[] {
  return COINS.filter((coin) => coin.y - 8 >= getFillLevelY(percent));
}

/** Returns one path for all coins, because each path is a native view in a list card. */
function createEllipsePath(coins: Coin[], radiusX: number, radiusY: number, offsetY = 0): string {
  return coins
    .map(({ x, y, degrees }) => {
      const deltaX = radiusX * Math.cos((degrees * Math.PI) / 180);
      const deltaY = radiusX * Math.sin((degrees * Math.PI) / 180);
      const start = `${(x - deltaX).toFixed(3)} ${(y + offsetY - deltaY).toFixed(3)}`;
      const end = `${(x + deltaX).toFixed(3)} ${(y + offsetY + deltaY).toFixed(3)}`;
      const arc = `A${radiusX} ${radiusY} ${degrees} 0 0`;
      return `M${start}${arc} ${end}${arc} ${start}Z`;
    })
    .join('');
}

function createCoinShapes(coins: Coin[]): JarShape[] {
  if (coins.length === 0) return [];
  return [
    { d: createEllipsePath(coins, 11, 6, 2), fill: JAR_COLORS.coinEdge },
    { d: createEllipsePath(coins, 11, 6), fill: JAR_COLORS.coinFace },
    {
      d: createEllipsePath(coins, 6.5, 3.2),
      fill: 'none',
      stroke: JAR_COLORS.coinRim,
      strokeWidth: 1.2,
    },
  ];
}

function createWavePath(levelY: number, amplitude: number): string {
  return `M0 ${levelY}Q30 ${levelY + amplitude} 60 ${levelY}T120 ${levelY}V140H0Z`;
}

function createContentShapes(percent: number, accent: string): JarShape[] {
  if (percent === 0) return [];
  const levelY = getFillLevelY(percent);
  return [
    { d: createWavePath(levelY - 2, 8), fill: accent, opacity: 0.35 },
    { d: createWavePath(levelY + 1, -8), fill: accent, opacity: 0.85 },
    ...createCoinShapes(listSubmergedCoins(percent)),
  ];
}

export function createJarLayers(percent: number, accent: string, scheme: ColorScheme): JarLayers {
  return {
    back: [
      { d: 'M16 136A44 4 0 0 0 104 136A44 4 0 0 0 16 136Z', fill: '#000000', opacity: 0.08 },
      { d: JAR_GLASS_PATH, fill: '#FFFFFF', opacity: scheme === 'dark' ? 0.1 : 0.8 },
    ],
    contents: createContentShapes(percent, accent),
    front: [
      { d: JAR_GLASS_PATH, fill: 'none', stroke: accent, strokeWidth: 2.5, opacity: 0.45 },
      {
        d: 'M24 62C24 54 27 49 32 46M24 71V84',
        fill: 'none',
        stroke: '#FFFFFF',
        strokeWidth: 4,
        opacity: 0.7,
      },
      { d: 'M37 18V9Q37 5 41 5H79Q83 5 83 9V18Z', fill: JAR_COLORS.cork },
      { d: 'M37 13H83V18H37Z', fill: JAR_COLORS.corkShade },
      { d: 'M33 17H87A4 4 0 0 1 87 25H33A4 4 0 0 1 33 17Z', fill: accent },
    ],
  };
}
