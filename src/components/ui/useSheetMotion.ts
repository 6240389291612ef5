import { useEffect } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DURATIONS_MS } from '@/theme/metrics';

const DISMISS_DISTANCE = 100;
const DISMISS_VELOCITY = 800;
const OPEN_TIMING = { duration: DURATIONS_MS.sheet, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: DURATIONS_MS.quick, easing: Easing.in(Easing.quad) };

interface SheetMotion {
  panelStyle: AnimatedStyle<ViewStyle>;
  backdropStyle: AnimatedStyle<ViewStyle>;
  dragGesture: PanGesture;
  dismissSheet: () => void;
}

/** With hasUnsavedInput the panel stays open while onClose asks whether to discard the input. */
export function useSheetMotion(onClose: () => void, hasUnsavedInput: boolean): SheetMotion {
  const closedOffset = useWindowDimensions().height;
  const offset = useSharedValue(closedOffset);

  useEffect(() => {
    offset.set(withTiming(0, OPEN_TIMING));
  }, [offset]);

  function dismissSheet(): void {
    if (hasUnsavedInput) {
      offset.set(withTiming(0, OPEN_TIMING));
      onClose();
      return;
    }
    offset.set(
      withTiming(closedOffset, CLOSE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose);
      }),
    );
  }

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(dismissSheet);
      } else {
        offset.set(withTiming(0, OPEN_TIMING));
      }
    });

  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / closedOffset }));
  return { panelStyle, backdropStyle, dragGesture, dismissSheet };
}
