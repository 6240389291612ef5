import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import type { ContentColorName } from '@/theme/colors';
import { DURATIONS_MS, RADII } from '@/theme/metrics';
import { createStyleHook, useTheme } from '@/theme/ThemeContext';

interface ProgressBarProps {
  percent: number;
  label: string;
  color?: ContentColorName;
}

/** Eases to a new percent. In a recycled row, give it the key of the row's record. */
export function ProgressBar({ percent, label, color = 'accent' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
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
      <Animated.View
        style={[
          styles.fill,
          {
            width: `${percent}%`,
            backgroundColor: colors[color],
            transitionProperty: 'width',
            transitionDuration: isMotionReduced ? 0 : DURATIONS_MS.fill,
          },
        ]}
      />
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
