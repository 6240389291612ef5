import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import {
  createJarLayers,
  JAR_GLASS_PATH,
  JAR_HEIGHT,
  JAR_WIDTH,
  type JarShape,
} from '@/theme/jarGeometry';
import type { Theme } from '@/theme/ThemeContext';

interface JarImageProps {
  percent: number;
  height: number;
  theme: Theme;
}

function serializeShapes(shapes: JarShape[]): string {
  return shapes
    .map(
      ({ d, fill, opacity = 1, stroke = 'none', strokeWidth = 0 }) =>
        `<path d="${d}" fill="${fill}" opacity="${opacity}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
    )
    .join('');
}

export function JarImage({ percent, height, theme }: JarImageProps): ReactElement {
  const { back, contents, front } = createJarLayers(percent, theme.colors.accent, theme.scheme);
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${JAR_WIDTH}" height="${JAR_HEIGHT}" viewBox="0 0 ${JAR_WIDTH} ${JAR_HEIGHT}">`,
    `<defs><clipPath id="glass"><path d="${JAR_GLASS_PATH}"/></clipPath></defs>`,
    serializeShapes(back),
    `<g clip-path="url(#glass)">${serializeShapes(contents)}</g>`,
    serializeShapes(front),
    '</svg>',
  ].join('');
  return <SvgWidget svg={svg} style={{ width: (height * JAR_WIDTH) / JAR_HEIGHT, height }} />;
}
