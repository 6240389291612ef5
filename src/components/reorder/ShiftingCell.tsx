import { createContext, type ReactElement, type Ref, use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS } from '@/theme/metrics';

interface DragPosition {
  sourceIndex: number;
  targetIndex: number;
  rowHeight: number;
}

export const DragPositionContext = createContext<DragPosition | null>(null);

function calculateShift(
  index: number,
  { sourceIndex, targetIndex, rowHeight }: DragPosition,
): number {
  if (index > sourceIndex && index <= targetIndex) return -rowHeight;
  if (index < sourceIndex && index >= targetIndex) return rowHeight;
  return 0;
}

interface ShiftingCellProps extends ViewProps {
  index: number;
  ref: Ref<View>;
}

/** A FlashList cell that moves aside for the dragged row. */
export function ShiftingCell({ index, children, ...props }: ShiftingCellProps): ReactElement {
  const position = use(DragPositionContext);
  const isMotionReduced = useReducedMotion();
  return (
    <View {...props}>
      <Animated.View
        style={[
          index === position?.sourceIndex && styles.source,
          {
            transform: [{ translateY: position ? calculateShift(index, position) : 0 }],
            transitionProperty: 'transform',
            // On a drop the cell gets its new layout, so its shift must end in the same frame.
            transitionDuration: position && !isMotionReduced ? DURATIONS_MS.quick : 0,
          },
        ]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ source: { opacity: 0 } });
