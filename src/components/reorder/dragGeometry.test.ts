import { calculateScrollVelocity, createMove, findGroupRange, findRowIndex } from './dragGeometry';

const ITEMS = [
  { id: 'heading', group: null },
  { id: 'a', group: 'pinned' },
  { id: 'b', group: 'others' },
  { id: 'c', group: 'others' },
  { id: 'd', group: 'others' },
];

const getGroup = (item: (typeof ITEMS)[number]) => item.group;

describe('findGroupRange', () => {
  it('spans the rows in the group of index', () => {
    expect(findGroupRange(ITEMS, 3, getGroup)).toEqual({ firstIndex: 2, lastIndex: 4 });
  });
});

describe('findRowIndex', () => {
  it.each([
    [0, 2],
    [299, 2],
    [300, 3],
    [9_000, 4],
  ])('maps y %d to index %d for 100 pt rows', (y, expectedIndex) => {
    expect(findRowIndex(y, { firstIndex: 2, lastIndex: 4 }, (index) => index * 100)).toBe(
      expectedIndex,
    );
  });
});

describe('calculateScrollVelocity', () => {
  it.each([
    [20, -1],
    [400, 0],
    [780, 1],
  ])('gives pointerY %d in an 800 pt viewport the sign %d', (pointerY, expectedSign) => {
    expect(Math.sign(calculateScrollVelocity(pointerY, 800))).toBe(expectedSign);
  });
});

describe('createMove', () => {
  it('inserts before the target when moving up', () => {
    expect(createMove(ITEMS, 4, 2, getGroup)).toEqual({ id: 'd', neighborId: 'b', side: 'before' });
  });

  it('inserts after the target when moving down', () => {
    expect(createMove(ITEMS, 2, 3, getGroup)).toEqual({ id: 'b', neighborId: 'c', side: 'after' });
  });

  it.each([
    ['the source', 2],
    ['in another group', 1],
    ['outside the list', 5],
  ])('returns null when the target is %s', (_description, targetIndex) => {
    expect(createMove(ITEMS, 2, targetIndex, getGroup)).toBeNull();
  });
});
