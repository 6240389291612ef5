import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import { ClipPath, Defs, G, Path, Svg } from 'react-native-svg';

import {
  createJarLayers,
  JAR_GLASS_PATH,
  JAR_HEIGHT,
  JAR_WIDTH,
  type JarShape,
} from '@/theme/jarGeometry';
import { useTheme } from '@/theme/ThemeContext';

export interface JarProps {
  percent: number;
  width: number;
}

function renderShape(shape: JarShape, index: number): ReactElement {
  return <Path key={index} strokeLinecap="round" {...shape} />;
}

/** Decorative: the percent is always given in text beside it. */
export const Jar = memo(function Jar({ percent, width }: JarProps): ReactElement {
  const { colors, scheme } = useTheme();
  const clipPathId = useId();
  const { back, contents, front } = createJarLayers(percent, colors.accent, scheme);
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * JAR_HEIGHT) / JAR_WIDTH}
        viewBox={`0 0 ${JAR_WIDTH} ${JAR_HEIGHT}`}
      >
        <Defs>
          <ClipPath id={clipPathId}>
            <Path d={JAR_GLASS_PATH} />
          </ClipPath>
        </Defs>
        {back.map(renderShape)}
        <G clipPath={`url(#${clipPathId})`}>{contents.map(renderShape)}</G>
        {front.map(renderShape)}
      </Svg>
    </View>
  );
});
