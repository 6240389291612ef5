import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

interface ScrollOffset {
  scrollOffset: SharedValue<number>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export function useScrollOffset(): ScrollOffset {
  const scrollOffset = useSharedValue(0);
  return {
    scrollOffset,
    handleScroll: (event) => scrollOffset.set(event.nativeEvent.contentOffset.y),
  };
}
