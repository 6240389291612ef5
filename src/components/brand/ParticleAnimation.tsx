import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import type { ThemeName } from '@/domain/settings';
import { useTheme } from '@/theme/ThemeContext';

const DURATION_MS = 2200;

const PARTICLE_SHAPES: Record<ThemeName, { path: string; colors: string[] }> = {
  sakura: {
    path: 'M0 10C-9 3-7-7-3-10L0-6 3-10C7-7 9 3 0 10Z',
    colors: ['#F9A8C9', '#F47FAE', '#FFD3E4'],
  },
  willow: { path: 'M0-10C6-4 5 5 0 10-5 5-6-4 0-10Z', colors: ['#5FA372', '#8CC474', '#B9DE8E'] },
  rose: {
    path: 'M0 10C-12 2-10-10 0-8 10-10 12 2 0 10Z',
    colors: ['#E35D5B', '#F28F7D', '#C93F4B'],
  },
  moonSalt: {
    path: 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10Z',
    colors: ['#FFD56E', '#9DB7F5', '#F0BC5C'],
  },
};

/** x is a fraction of the width, and delay a fraction of the duration. */
const PARTICLES = Array.from({ length: 32 }, () => ({
  x: Math.random(),
  delay: Math.random() * 0.35,
  size: 16 + Math.random() * 14,
  degrees: (Math.random() - 0.5) * 900,
}));

interface ParticleProps {
  particle: (typeof PARTICLES)[number];
  index: number;
  progress: SharedValue<number>;
}

function Particle({
  particle: { x, delay, size, degrees },
  index,
  progress,
}: ParticleProps): ReactElement {
  const { path, colors } = PARTICLE_SHAPES[useTheme().name];
  const { width, height } = useWindowDimensions();
  const motionStyle = useAnimatedStyle(() => {
    const ratio = interpolate(progress.get(), [delay, delay + 0.65], [0, 1], 'clamp');
    return {
      opacity: interpolate(ratio, [0, 0.75, 1], [1, 1, 0]),
      transform: [
        { translateX: x * width + Math.sin(ratio * 6 + index) * size },
        { translateY: ratio * height * 0.85 - size },
        { rotate: `${ratio * degrees}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[styles.particle, motionStyle]}>
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        <Path d={path} fill={colors[index % colors.length]} />
      </Svg>
    </Animated.View>
  );
}

/** The theme's petals, leaves or stars fall across the screen once. */
export function ParticleAnimation({ onFinish }: { onFinish: () => void }): ReactElement {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: DURATION_MS, easing: Easing.linear }, () => scheduleOnRN(onFinish)),
    );
  }, [progress, onFinish]);

  return (
    <View aria-hidden testID="celebration" style={styles.overlay}>
      {PARTICLES.map((particle, index) => (
        <Particle key={index} particle={particle} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  particle: { position: 'absolute' },
});
