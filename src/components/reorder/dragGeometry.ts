import clamp from 'lodash/clamp';

import type { Move } from '@/domain/ordering';

const EDGE_ZONE_HEIGHT = 110;
const MAX_SCROLL_PER_MS = 0.9;

export interface ReorderableItem {
  id: string;
}

/** Rows move only among adjacent rows of the same group. A null group, as of a heading, is fixed. */
export type GetGroup<Item> = (item: Item) => string | null;

export interface IndexRange {
  firstIndex: number;
  lastIndex: number;
}

export function findGroupRange<Item>(
  items: readonly Item[],
  index: number,
  getGroup: GetGroup<Item>,
): IndexRange {
  const groups = items.map(getGroup);
  const group = groups[index] ?? null;
  return { firstIndex: groups.indexOf(group), lastIndex: groups.lastIndexOf(group) };
}

/** Returns the last index of range whose row starts at or above y, by binary search. */
export function findRowIndex(
  y: number,
  range: IndexRange,
  getRowTop: (index: number) => number,
): number {
  let { firstIndex, lastIndex } = range;
  while (firstIndex < lastIndex) {
    const middleIndex = Math.ceil((firstIndex + lastIndex) / 2);
    if (getRowTop(middleIndex) <= y) firstIndex = middleIndex;
    else lastIndex = middleIndex - 1;
  }
  return firstIndex;
}

/** Returns points per millisecond: negative near the top edge, positive near the bottom edge. */
export function calculateScrollVelocity(pointerY: number, viewportHeight: number): number {
  const edgeDepth = pointerY - clamp(pointerY, EDGE_ZONE_HEIGHT, viewportHeight - EDGE_ZONE_HEIGHT);
  return clamp(edgeDepth / EDGE_ZONE_HEIGHT, -1, 1) * MAX_SCROLL_PER_MS;
}

/** Returns null when targetIndex is sourceIndex, outside items or in another group. */
export function createMove<Item extends ReorderableItem>(
  items: readonly Item[],
  sourceIndex: number,
  targetIndex: number,
  getGroup: GetGroup<Item>,
): Move | null {
  const source = items[sourceIndex];
  const target = items[targetIndex];
  if (!source || !target || source === target || getGroup(source) !== getGroup(target)) return null;
  return {
    id: source.id,
    neighborId: target.id,
    side: targetIndex < sourceIndex ? 'before' : 'after',
  };
}
