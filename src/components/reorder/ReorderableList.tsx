import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { StatusBarCover } from '@/components/ui/StatusBarCover';
import { useScrollOffset } from '@/components/ui/useScrollOffset';
import type { Move } from '@/domain/ordering';

import { createMove, type GetGroup, type ReorderableItem } from './dragGeometry';
import { DragOverlay } from './DragOverlay';
import { DragPositionContext, ShiftingCell } from './ShiftingCell';
import { type MoveRow, MoveRowContext } from './useMoveActions';
import { useRowDrag } from './useRowDrag';
import { useStableCallback } from './useStableCallback';

const LONG_PRESS_MS = 350;

/** About two cards beyond each edge. A sort or a search renders all mounted cards again. */
const DRAW_DISTANCE = 200;

// Scroll anchoring would follow the first row to its new position after a drop.
const NO_SCROLL_ANCHORING = { disabled: true };

interface ReorderableListProps<Item> extends Pick<
  FlashListProps<Item>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent' | 'getItemType'
> {
  items: readonly Item[];
  /** Returns a card with CARD_ROW_MARGINS, which takes its props from useMoveActions. */
  renderItem: (info: { item: Item }) => ReactElement;
  getGroup: GetGroup<Item>;
  isReorderEnabled: boolean;
  onMove: (move: Move) => void;
  onDragEvent: (event: 'lift' | 'drop') => void;
}

function getItemId(item: ReorderableItem): string {
  return item.id;
}

/** A full-screen list whose rows move by a long press and drag, or by accessibility actions. */
export function ReorderableList<Item extends ReorderableItem>({
  items,
  renderItem,
  getGroup,
  isReorderEnabled,
  onMove,
  onDragEvent,
  ...listProps
}: ReorderableListProps<Item>): ReactElement {
  const listRef = useRef<FlashListRef<Item>>(null);
  const { scrollOffset, handleScroll } = useScrollOffset();
  const pointerY = useSharedValue(0);
  const headerHeight = useSharedValue(0);
  useScrollToTop(listRef);

  function moveItem(sourceIndex: number, targetIndex: number): void {
    const move = createMove(items, sourceIndex, targetIndex, getGroup);
    if (move) onMove(move);
  }

  const moveRow = useStableCallback<Parameters<MoveRow>>((id, offset) => {
    const index = items.findIndex((item) => item.id === id);
    moveItem(index, index + offset);
  });

  const { drag, targetIndex, startDrag, endDrag } = useRowDrag({
    listRef,
    items,
    getGroup,
    pointerY,
    onLift: () => onDragEvent('lift'),
    onDrop: (sourceIndex, dropIndex) => {
      onDragEvent('drop');
      moveItem(sourceIndex, dropIndex);
    },
  });

  // One gesture serves the whole list, because recycling a row would end a gesture of its own.
  const dragGesture = Gesture.Pan()
    .enabled(isReorderEnabled)
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onTouchesDown((event, stateManager) => {
      // A long press in the header belongs to its controls, such as a text input's paste menu.
      const touchY = event.allTouches[0]?.y ?? 0;
      if (touchY + scrollOffset.get() < headerHeight.get()) stateManager.fail();
    })
    .onStart((event) => {
      pointerY.set(event.y);
      scheduleOnRN(startDrag, event.y);
    })
    .onUpdate((event) => pointerY.set(event.y))
    .onEnd((_event, isSuccessful) => scheduleOnRN(endDrag, isSuccessful));

  const draggedItem = drag && items[drag.sourceIndex];
  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.container}>
        <MoveRowContext value={isReorderEnabled ? moveRow : null}>
          <DragPositionContext value={drag && { ...drag, targetIndex }}>
            <FlashList
              ref={listRef}
              data={items}
              renderItem={renderItem}
              keyExtractor={getItemId}
              drawDistance={DRAW_DISTANCE}
              CellRendererComponent={ShiftingCell}
              maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              onScrollBeginDrag={Keyboard.dismiss}
              onScroll={handleScroll}
              onCommitLayoutEffect={() =>
                headerHeight.set(listRef.current?.getFirstItemOffset() ?? 0)
              }
              {...listProps}
            />
          </DragPositionContext>
        </MoveRowContext>
        <StatusBarCover scrollOffset={scrollOffset} />
        {drag && draggedItem && (
          <DragOverlay pointerY={pointerY} grabOffset={drag.grabOffset}>
            {renderItem({ item: draggedItem })}
          </DragOverlay>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { flexGrow: 1 },
});
