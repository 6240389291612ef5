import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';

import {
  alignBox,
  type Box,
  type Environment,
  renderBox,
  type Size,
  type View,
} from './layoutModel';

export interface StackProps {
  children: View[];
  alignment?: string;
  spacing?: number;
}

const UNBOUNDED_LENGTH = 1e6;

function getLargestSize(boxes: Box[]): Size {
  return {
    width: Math.max(0, ...boxes.map((box) => box.width)),
    height: Math.max(0, ...boxes.map((box) => box.height)),
  };
}

export function createOverlayStack({ children, alignment }: StackProps): View {
  return {
    layOut(proposal, environment) {
      const boxes = children.map((child) => child.layOut(proposal, environment));
      const size = getLargestSize(boxes);
      const renderContent = (): ReactNode =>
        boxes.map((box, index) => renderBox(box, alignBox(box, size, alignment), index));
      return { ...size, renderContent };
    },
  };
}

/**
 * Sizes children by priority and then from least to most flexible. Each is offered an equal share
 * of what remains after the minimum lengths of the children with a lower priority.
 */
function distributeLength(
  axis: keyof Size,
  children: View[],
  proposal: Size,
  environment: Environment,
): Box[] {
  function layOutChild(child: View, length: number): Box {
    if (child.spacerMinLength === undefined)
      return child.layOut({ ...proposal, [axis]: length }, environment);
    return {
      width: 0,
      height: 0,
      [axis]: Math.max(child.spacerMinLength, length),
      renderContent: () => null,
    };
  }

  const items = children.map((child) => ({
    child,
    priority: child.priority ?? 0,
    box: layOutChild(child, 0),
  }));
  const queue = sortBy(
    items,
    (item) => -item.priority,
    (item) => layOutChild(item.child, UNBOUNDED_LENGTH)[axis] - item.box[axis],
  );
  let remainingLength = proposal[axis];
  queue.forEach((item, index) => {
    const lowerItems = queue.filter((other) => other.priority < item.priority);
    const peerCount = queue.length - index - lowerItems.length;
    const availableLength = remainingLength - sumBy(lowerItems, (other) => other.box[axis]);
    item.box = layOutChild(item.child, Math.max(0, availableLength / peerCount));
    remainingLength -= item.box[axis];
  });
  return items.map((item) => item.box);
}

export function createLinearStack(
  axis: keyof Size,
  { children, alignment, spacing = 8 }: StackProps,
): View {
  const totalSpacing = spacing * Math.max(0, children.length - 1);
  const offsetName = axis === 'width' ? 'left' : 'top';
  return {
    layOut(proposal, environment) {
      const childProposal = { ...proposal, [axis]: proposal[axis] - totalSpacing };
      const boxes = distributeLength(axis, children, childProposal, environment);
      const size = { ...getLargestSize(boxes), [axis]: sumBy(boxes, axis) + totalSpacing };
      const renderContent = (): ReactNode =>
        boxes.map((box, index) => {
          const offset = sumBy(boxes.slice(0, index), axis) + spacing * index;
          return renderBox(box, { ...alignBox(box, size, alignment), [offsetName]: offset }, index);
        });
      return { ...size, renderContent };
    },
  };
}
