import { createJarLayers, JAR_COLORS, JAR_GLASS_PATH } from '@/theme/jarGeometry';
import { ACCENT_COLORS, type ColorScheme } from '@/theme/palettes';
import { serializeJar } from '@/widgets/android/serializeJar';

import type { Artwork } from './Artwork';
import { positionJar } from './positionJar';

/** The size of an Android adaptive icon in dp. A launcher can crop it to a circle of 66. */
const CANVAS_SIZE = 108;
const SAFE_ZONE_JAR_HEIGHT = 55;
const FILL_PERCENT = 80;

const BACKGROUND = `
  <linearGradient id="sky" x2="0.35" y2="1">
    <stop stop-color="#FFB3CE"/><stop offset="0.55" stop-color="#FDD0DC"/>
    <stop offset="1" stop-color="#FFE2CF"/>
  </linearGradient>
  <radialGradient id="glow">
    <stop stop-color="#FFFFFF" stop-opacity="0.9"/>
    <stop offset="1" stop-color="#FFFFFF" stop-opacity="0"/>
  </radialGradient>
  <rect width="108" height="108" fill="url(#sky)"/>
  <circle cx="54" cy="52" r="50" fill="url(#glow)"/>`;

function drawSparkle(x: number, y: number, radius: number, fill: string): string {
  return `<path transform="translate(${x} ${y}) scale(${radius})" fill="${fill}"
    d="M0 -1Q.14 -.14 1 0Q.14 .14 0 1Q-.14 .14 -1 0Q-.14 -.14 0 -1Z"/>`;
}

function drawLogo(scheme: ColorScheme): string {
  const accent = ACCENT_COLORS.pink[scheme];
  return [
    serializeJar(createJarLayers(FILL_PERCENT, accent, scheme)),
    drawSparkle(108, 25, 11, JAR_COLORS.coinRim),
    drawSparkle(118, 44, 5, accent),
    drawSparkle(12, 31, 6.5, JAR_COLORS.coinRim),
  ].join('');
}

/** Android reads only the alpha channel. One sparkle replaces the coins, which blur at 24 dp. */
function drawSilhouette(): string {
  const { contents, front } = createJarLayers(FILL_PERCENT, 'white', 'light');
  const liquid = contents.filter(({ fill }) => fill === 'white').slice(-1);
  const lid = front.filter(({ fill }) => fill !== 'none');
  const mask = serializeJar({
    back: [],
    contents: liquid.map(({ d }) => ({ d, fill: 'white' })),
    front: [
      { d: JAR_GLASS_PATH, fill: 'none', stroke: 'white', strokeWidth: 6 },
      ...lid.map(({ d }) => ({ d, fill: 'white' })),
    ],
  });
  return `<mask id="jar">${mask}${drawSparkle(60, 92, 30, 'black')}</mask>
    <rect width="120" height="142" fill="white" mask="url(#jar)"/>`;
}

interface IconOptions {
  jarHeight: number;
  background?: string;
  pixelSize?: number;
}

function createIcon(
  name: string,
  jarMarkup: string,
  { jarHeight, background = '', pixelSize = 1024 }: IconOptions,
): Artwork {
  const center = CANVAS_SIZE / 2;
  return {
    outputPath: `icons/${name}.png`,
    width: CANVAS_SIZE,
    height: CANVAS_SIZE,
    scale: pixelSize / CANVAS_SIZE,
    markup:
      background + positionJar(jarMarkup, { centerX: center, centerY: center, height: jarHeight }),
  };
}

export function listAppIcons(): Artwork[] {
  return [
    createIcon('app', drawLogo('light'), { jarHeight: 84, background: BACKGROUND }),
    createIcon('app-dark', drawLogo('dark'), { jarHeight: 84 }),
    createIcon('watch', drawLogo('light'), { jarHeight: 78, background: BACKGROUND }),
    createIcon('adaptive-background', '', { jarHeight: 0, background: BACKGROUND }),
    createIcon('adaptive-foreground', drawLogo('light'), { jarHeight: SAFE_ZONE_JAR_HEIGHT }),
    createIcon('adaptive-monochrome', drawSilhouette(), { jarHeight: SAFE_ZONE_JAR_HEIGHT }),
    createIcon('notification', drawSilhouette(), { jarHeight: 104, pixelSize: 96 }),
    createIcon('splash-light', drawLogo('light'), { jarHeight: 104 }),
    createIcon('splash-dark', drawLogo('dark'), { jarHeight: 104 }),
  ];
}
