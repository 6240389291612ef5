import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { ContentColorName } from '@/theme/colors';
import { DURATIONS_MS, RADII } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';

interface ProgressBarProps {
  percent: number;
  label: string;
  color?: ContentColorName;
  /** False in a recycled row, where a new percent belongs to another record. */
  isAnimated?: boolean;
}

export function ProgressBar({
  percent,
  label,
  color = 'accent',
  isAnimated = true,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const fillStyle: ViewStyle[] = [
    styles.fill,
    { width: `${percent}%`, backgroundColor: colors[color] },
  ];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {isAnimated && !isMotionReduced ? (
        <Animated.View
          style={[
            fillStyle,
            { transitionProperty: 'width', transitionDuration: DURATIONS_MS.fill },
          ]}
        />
      ) : (
        <View style={fillStyle} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    height: 7,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  fill: { height: '100%', borderRadius: RADII.pill },
}));
