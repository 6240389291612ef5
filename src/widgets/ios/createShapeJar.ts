import type { Theme } from '@/theme/createTheme';
import {
  type Coin,
  getFillLevelY,
  JAR_COLORS,
  JAR_HEIGHT,
  JAR_WIDTH,
  listSubmergedCoins,
} from '@/theme/jarGeometry';

/** expo-widgets draws no paths, so the jar is a stack of rounded rectangles and ellipses. */
export interface IosJarShape {
  kind: 'roundedRectangle' | 'ellipse';
  /** The offset of the shape's center from the jar's center. */
  x: number;
  y: number;
  width: number;
  height: number;
  cornerRadius: number;
  degrees: number;
  fill: string;
  /** The part of height that has the fill, measured from the bottom. */
  fillHeight: number;
  stroke: string;
  strokeWidth: number;
  opacity: number;
}

/** width is that of the glass, so that the jar aligns with text. */
export interface ShapeJar {
  width: number;
  height: number;
  shapes: IosJarShape[];
}

/** In the coordinates of jarGeometry. */
interface Bounds {
  left: number;
  top: number;
  width: number;
  height: number;
}

type Part = Bounds & Partial<Omit<IosJarShape, 'x' | 'y'>>;

export const TRANSPARENT = '#00000000';

const NECK = { left: 34, top: 23, width: 52, height: 10, cornerRadius: 2 };
const BODY = { left: 13, top: 31, width: 94, height: 104, cornerRadius: 26 };

function createLiquidParts(levelY: number, fill: string, opacity: number): Part[] {
  return [NECK, BODY]
    .map((glass) => {
      const fillHeight = Math.min(glass.height, glass.top + glass.height - levelY);
      return { ...glass, fill, fillHeight, opacity };
    })
    .filter((part) => part.fillHeight > 0);
}

function createCoinParts({ x, y, degrees }: Coin): Part[] {
  const coin: Part = { kind: 'ellipse', left: x - 11, top: y - 6, width: 22, height: 12, degrees };
  const rim = { left: x - 7, top: y - 3.8, width: 14, height: 7.6, strokeWidth: 1.2 };
  return [
    { ...coin, top: coin.top + 2, fill: JAR_COLORS.coinEdge },
    { ...coin, fill: JAR_COLORS.coinFace },
    { ...coin, ...rim, stroke: JAR_COLORS.coinRim },
  ];
}

function createContentParts(percent: number, accent: string): Part[] {
  if (percent === 0) return [];
  const levelY = getFillLevelY(percent);
  return [
    ...createLiquidParts(levelY - 3, accent, 0.35),
    ...createLiquidParts(levelY, accent, 0.85),
    ...listSubmergedCoins(percent).flatMap(createCoinParts),
  ];
}

function createParts(percent: number, { scheme, colors: { accent } }: Theme): Part[] {
  const glass = { fill: '#FFFFFF', opacity: scheme === 'dark' ? 0.1 : 0.8 };
  const outline = { stroke: accent, strokeWidth: 2.5, opacity: 0.45 };
  const highlight = { width: 4, cornerRadius: 2, fill: '#FFFFFF', opacity: 0.7 };
  return [
    { kind: 'ellipse', left: 16, top: 132, width: 88, height: 8, fill: '#000000', opacity: 0.08 },
    { ...NECK, ...glass },
    { ...BODY, ...glass },
    ...createContentParts(percent, accent),
    { ...NECK, ...outline },
    { ...BODY, ...outline },
    { ...highlight, left: 25, top: 44, height: 19, degrees: 24 },
    { ...highlight, left: 22, top: 69, height: 17 },
    { left: 37, top: 5, width: 46, height: 16, cornerRadius: 4, fill: JAR_COLORS.cork },
    { left: 37, top: 13, width: 46, height: 5, fill: JAR_COLORS.corkShade },
    { left: 29, top: 17, width: 62, height: 8, cornerRadius: 4, fill: accent },
  ];
}

function scalePart(part: Part, scale: number): IosJarShape {
  return {
    kind: part.kind ?? 'roundedRectangle',
    x: (part.left + (part.width - JAR_WIDTH) / 2) * scale,
    y: (part.top + (part.height - JAR_HEIGHT) / 2) * scale,
    width: part.width * scale,
    height: part.height * scale,
    cornerRadius: (part.cornerRadius ?? 0) * scale,
    degrees: part.degrees ?? 0,
    fill: part.fill ?? TRANSPARENT,
    fillHeight: (part.fillHeight ?? part.height) * scale,
    stroke: part.stroke ?? TRANSPARENT,
    strokeWidth: (part.strokeWidth ?? 0) * scale,
    opacity: part.opacity ?? 1,
  };
}

/** Returns the jar at percent, height points tall, with its shapes in drawing order. */
export function createShapeJar(percent: number, height: number, theme: Theme): ShapeJar {
  const scale = height / JAR_HEIGHT;
  const shapes = createParts(percent, theme).map((part) => scalePart(part, scale));
  return { width: BODY.width * scale, height, shapes };
}
