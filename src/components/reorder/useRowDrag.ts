import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import {
  calculateScrollVelocity,
  findGroupRange,
  findRowIndex,
  type GetGroup,
  type IndexRange,
} from './dragGeometry';

/** A row lifted inside an edge zone does not scroll until the pointer has moved this far. */
const SCROLL_START_DISTANCE = 12;

interface Drag {
  sourceIndex: number;
  range: IndexRange;
  rowHeight: number;
  /** The distance from the top of the row to the pointer. */
  grabOffset: number;
}

interface RowDragOptions<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  items: readonly Item[];
  getGroup: GetGroup<Item>;
  /** Relative to the top of the list's viewport. */
  pointerY: SharedValue<number>;
  onLift: () => void;
  onDrop: (sourceIndex: number, targetIndex: number) => void;
}

interface RowDrag {
  drag: Drag | null;
  targetIndex: number;
  startDrag: (startY: number) => void;
  endDrag: (isDropped: boolean) => void;
}

/** Converts a viewport coordinate to the coordinates of FlashList's row layouts. */
function toLayoutY<Item>(list: FlashListRef<Item>, viewportY: number): number {
  return viewportY + list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
}

function findListIndex<Item>(list: FlashListRef<Item>, layoutY: number, range: IndexRange): number {
  return findRowIndex(layoutY, range, (index) => list.getLayout(index)?.y ?? Infinity);
}

function findTargetIndex<Item>(list: FlashListRef<Item>, drag: Drag, pointerY: number): number {
  const centerY = toLayoutY(list, pointerY) - drag.grabOffset + drag.rowHeight / 2;
  return findListIndex(list, centerY, drag.range);
}

/** Tracks which row is lifted and where it would land, and scrolls the list near its edges. */
export function useRowDrag<Item>({
  listRef,
  items,
  getGroup,
  pointerY,
  onLift,
  onDrop,
}: RowDragOptions<Item>): RowDrag {
  const [drag, setDrag] = useState<Drag | null>(null);
  const [targetIndex, setTargetIndex] = useState(0);
  // The gesture can end before the render that follows its start.
  const dragRef = useRef<Drag | null>(null);

  useEffect(() => {
    const list = listRef.current;
    if (!drag || !list) return;
    const startY = pointerY.get();
    let previousTime = performance.now();
    let frameId = requestAnimationFrame(function updateFrame() {
      const elapsedMs = performance.now() - previousTime;
      previousTime += elapsedMs;
      const velocity = calculateScrollVelocity(pointerY.get(), list.getWindowSize().height);
      if (velocity !== 0 && Math.abs(pointerY.get() - startY) > SCROLL_START_DISTANCE) {
        list.scrollToOffset({
          offset: Math.max(0, list.getAbsoluteLastScrollOffset() + velocity * elapsedMs),
          animated: false,
        });
      }
      setTargetIndex(findTargetIndex(list, drag, pointerY.get()));
      frameId = requestAnimationFrame(updateFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, [drag, listRef, pointerY]);

  function startDrag(startY: number): void {
    const list = listRef.current;
    if (!list) return;
    const layoutY = toLayoutY(list, startY);
    const sourceIndex = findListIndex(list, layoutY, {
      firstIndex: 0,
      lastIndex: items.length - 1,
    });
    const item = items[sourceIndex];
    const layout = list.getLayout(sourceIndex);
    if (item === undefined || !layout || getGroup(item) === null) return;
    const grabOffset = layoutY - layout.y;
    if (grabOffset < 0 || grabOffset > layout.height) return;
    dragRef.current = {
      sourceIndex,
      range: findGroupRange(items, sourceIndex, getGroup),
      rowHeight: layout.height,
      grabOffset,
    };
    setDrag(dragRef.current);
    setTargetIndex(sourceIndex);
    onLift();
  }

  function endDrag(isDropped: boolean): void {
    const endedDrag = dragRef.current;
    dragRef.current = null;
    setDrag(null);
    if (isDropped && endedDrag && listRef.current) {
      onDrop(endedDrag.sourceIndex, findTargetIndex(listRef.current, endedDrag, pointerY.get()));
    }
  }

  return { drag, targetIndex, startDrag, endDrag };
}
