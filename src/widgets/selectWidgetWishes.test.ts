import { buildPhotoWish, buildSnapshot, buildSnapshotWish } from '@test/widgets/buildSnapshot';

import { listWidgetPhotoPaths, selectWidgetWishes } from './selectWidgetWishes';

function selectIds(widgetName, wishes, settings = {}) {
  return selectWidgetWishes(widgetName, buildSnapshot(wishes, settings)).map((wish) => wish.id);
}

const ownedWish = buildSnapshotWish({ id: 'owned', state: 'owned' });
const photoWishes = ['a', 'b', 'c', 'd', 'e'].map((id) => buildPhotoWish(id));
const wishes = [ownedWish, ...photoWishes];

describe('the jar', () => {
  it.each(['c', 'owned'])('shows the chosen wish "%s"', (widgetJarWishId) => {
    expect(selectIds('JarWidget', wishes, { widgetJarWishId })).toEqual([widgetJarWishId]);
  });

  it.each([null, 'deleted'])('shows the first "want" wish when the choice is %s', (wishId) => {
    expect(selectIds('JarWidget', wishes, { widgetJarWishId: wishId })).toEqual(['a']);
  });

  it('is empty without a choice or a "want" wish', () => {
    expect(selectIds('JarWidget', [ownedWish])).toEqual([]);
  });
});

describe('the photo wall', () => {
  it('shows the first four pinned wishes that have a photo', () => {
    const pinnedWishes = [buildSnapshotWish({ pinned: true }), ...photoWishes];
    expect(selectIds('PhotoWallWidget', pinnedWishes)).toEqual(['a', 'b', 'c', 'd']);
  });

  it('omits unpinned wishes', () => {
    expect(selectIds('PhotoWallWidget', [buildPhotoWish('a', { pinned: false })])).toEqual([]);
  });
});

it('shows the first three "want" wishes on the board', () => {
  expect(selectIds('BoardWidget', wishes)).toEqual(['a', 'b', 'c']);
});

it('lists each photo of the wall and the board once', () => {
  const snapshot = buildSnapshot([buildPhotoWish('a'), buildPhotoWish('b', { pinned: false })]);
  expect(listWidgetPhotoPaths(snapshot)).toEqual(['images/a.jpg', 'images/b.jpg']);
});
