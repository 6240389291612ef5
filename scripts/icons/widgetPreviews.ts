import { readFileSync } from 'node:fs';

import type { ThemeName } from '@/domain/settings';
import { getColors } from '@/theme/colors';
import { createJarLayers } from '@/theme/jarGeometry';
import { serializeJar } from '@/widgets/android/serializeJar';

import type { Artwork } from './Artwork';
import { positionJar } from './positionJar';

const HEIGHT = 160;
const COLORS = getColors('sakura', 'pink', 'light');

function drawBar(x: number, y: number, width: number, fill: string, opacity = 1): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="7" rx="3.5" fill="${fill}"
    opacity="${opacity}"/>`;
}

function readSceneUri(theme: ThemeName): string {
  return `data:image/png;base64,${readFileSync(`assets/scenes/${theme}-light.png`, 'base64')}`;
}

/** The top right corner of a scene stands in for a photo. */
function drawPhoto(theme: ThemeName, x: number, y: number): string {
  return `<clipPath id="${theme}"><rect x="${x}" y="${y}" width="69" height="69" rx="15"/></clipPath>
    <image x="${x - 86}" y="${y}" width="155" clip-path="url(#${theme})"
      href="${readSceneUri(theme)}"/>`;
}

function drawFilledJar(percent: number, centerX: number, centerY: number, height: number): string {
  const markup = serializeJar(createJarLayers(percent, COLORS.accent, 'light'));
  return positionJar(markup, { centerX, centerY, height });
}

function drawBoardRow(y: number, percent: number, titleWidth: number): string {
  return [
    `<rect x="14" y="${y}" width="38" height="38" rx="10" fill="${COLORS.accentTint}"/>`,
    drawFilledJar(percent, 33, y + 19, 30),
    drawBar(62, y + 7, titleWidth, COLORS.textSecondary, 0.55),
    drawBar(296, y + 7, 28, COLORS.textSecondary, 0.25),
    drawBar(62, y + 25, 262, COLORS.border),
    drawBar(62, y + 25, (262 * percent) / 100, percent === 100 ? COLORS.success : COLORS.accent),
  ].join('');
}

function createPreview(name: string, width: number, elements: string[]): Artwork {
  const card = `<rect width="${width}" height="${HEIGHT}" rx="22" fill="${COLORS.background}"/>`;
  return {
    outputPath: `widgetPreviews/${name}.png`,
    width,
    height: HEIGHT,
    scale: 3,
    markup: `<clipPath id="card">${card}</clipPath>
      ${card}<g clip-path="url(#card)">${elements.join('')}</g>`,
  };
}

/** For Android's widget picker. Bars replace the text, since one image serves every language. */
export function listWidgetPreviews(): Artwork[] {
  return [
    createPreview('jar', 160, [
      `<image x="-50" width="210" href="${readSceneUri('sakura')}"/>`,
      drawFilledJar(65, 52, 64, 100),
      drawBar(16, 123, 104, COLORS.textSecondary, 0.55),
      drawBar(16, 138, 72, COLORS.textSecondary, 0.25),
    ]),
    createPreview('photoWall', 160, [
      drawPhoto('sakura', 8, 8),
      drawPhoto('willow', 83, 8),
      drawPhoto('moonSalt', 8, 83),
      drawPhoto('rose', 83, 83),
    ]),
    createPreview('board', 340, [
      drawBoardRow(13, 65, 110),
      drawBoardRow(61, 40, 80),
      drawBoardRow(109, 100, 96),
    ]),
  ];
}
