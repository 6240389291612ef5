import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { FLOATING_SHADOW } from '@/theme/elevation';
import { CARD_ROW_MARGINS, DURATIONS_MS, RADII } from '@/theme/metrics';

const LIFTED_SCALE = 1.04;

interface DragOverlayProps {
  pointerY: SharedValue<number>;
  grabOffset: number;
  children: ReactNode;
}

/** A copy of the lifted row that follows the pointer, since the row's own cell can be recycled. */
export function DragOverlay({ pointerY, grabOffset, children }: DragOverlayProps): ReactElement {
  const scale = useSharedValue(1);

  useEffect(() => {
    scale.set(withTiming(LIFTED_SCALE, { duration: DURATIONS_MS.quick }));
  }, [scale]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointerY.get() - grabOffset }, { scale: scale.get() }],
  }));
  return (
    <Animated.View aria-hidden testID="drag-overlay" style={[styles.overlay, motionStyle]}>
      <View style={styles.shadow} />
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 0, right: 0 },
  shadow: {
    ...CARD_ROW_MARGINS,
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
});
