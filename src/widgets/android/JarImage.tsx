import type { ReactElement } from 'react';
import { SvgWidget } from 'react-native-android-widget';

import type { Theme } from '@/theme/createTheme';
import { createJarLayers, JAR_HEIGHT, JAR_WIDTH } from '@/theme/jarGeometry';

import { serializeJar } from './serializeJar';

interface JarImageProps {
  percent: number;
  height: number;
  theme: Theme;
}

export function JarImage({ percent, height, theme }: JarImageProps): ReactElement {
  const svg = [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${JAR_WIDTH}" height="${JAR_HEIGHT}" viewBox="0 0 ${JAR_WIDTH} ${JAR_HEIGHT}">`,
    serializeJar(createJarLayers(percent, theme.colors.accent, theme.scheme)),
    '</svg>',
  ].join('');
  return <SvgWidget svg={svg} style={{ width: (height * JAR_WIDTH) / JAR_HEIGHT, height }} />;
}
