import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { deleteCategory } from '@/domain/categories/categoryChanges';
import { addDeposit } from '@/domain/deposits/depositChanges';
import { sortInHomeOrder } from '@/domain/wishes/sortWishes';
import { buildCategory, buildData, buildDeposit, buildWish } from '@test/builders';
import {
  advanceTimers,
  enterText,
  getControl,
  listCardLabels,
  listCardTitles,
  pressControl,
  selectOption,
} from '@test/interactions';
import { renderApp } from '@test/renderApp';

const DATA = buildData({
  categories: [buildCategory()],
  wishes: [
    buildWish({ id: 'camera', title: 'Camera', categoryId: 'category-1', sortIndex: 0 }),
    buildWish({ id: 'bike', title: 'Bike', sortIndex: 1 }),
    buildWish({ id: 'bag', title: 'Camera bag', state: 'owned', sortIndex: 2 }),
  ],
});

describe('a card', () => {
  it('reads as one sentence', async () => {
    const wish = buildWish({ priority: 'high', pinned: true, categoryId: 'category-1' });
    await renderApp({
      data: buildData({
        wishes: [wish],
        deposits: [buildDeposit()],
        categories: [buildCategory()],
      }),
    });

    expect(listCardLabels()).toEqual([
      'Camera, 25% of $1,200.00 saved, $900.00 remaining, Tech, High priority, Pinned',
    ]);
  });

  it('gives the saved amount when there is no target', async () => {
    await renderApp({
      data: buildData({ wishes: [buildWish({ targetMinor: null })], deposits: [buildDeposit()] }),
    });

    expect(listCardLabels()).toEqual(['Camera, no target, $300.00 saved, Medium priority']);
  });
});

describe('search and filters', () => {
  it('starts with the wishes in the want state', async () => {
    await renderApp({ data: DATA });

    expect(listCardTitles()).toEqual(['Camera', 'Bike']);
  });

  it('filters by state', async () => {
    await renderApp({ data: DATA });
    await pressControl(/^State/);
    await selectOption(/Owned/);

    expect(listCardTitles()).toEqual(['Camera bag']);
  });

  it('filters by category', async () => {
    await renderApp({ data: DATA });
    await pressControl(/^Category/);
    await selectOption('Uncategorized');

    expect(listCardTitles()).toEqual(['Bike']);
  });

  it('clears the category filter when its category is deleted', async () => {
    const { runtime } = await renderApp({ data: DATA });
    await pressControl(/^Category/);
    await selectOption('Tech');
    await act(() => runtime.store.commitChange((data) => deleteCategory(data, 'category-1')));

    expect(getControl('Category: All categories')).toBeOnTheScreen();
  });

  it('counts the search matches that the filters hide', async () => {
    await renderApp({ data: DATA });
    await enterText('Search wishes', 'camera');

    expect(screen.getByText('1 match is hidden by the filters.')).toBeOnTheScreen();
  });

  it('shows the hidden matches on request', async () => {
    await renderApp({ data: DATA });
    await enterText('Search wishes', 'bag');
    await pressControl('Show all matches');

    expect(listCardTitles()).toEqual(['Camera bag']);
  });

  it('lists every wish after clearing the filters from the no-results state', async () => {
    await renderApp({ data: DATA });
    await enterText('Search wishes', 'piano');
    await pressControl('Clear filters');

    expect(listCardTitles()).toHaveLength(3);
  });
});

describe('accessibility actions', () => {
  it.each([
    [/^Bike/, 'moveUp'],
    [/^Camera/, 'moveDown'],
  ])('swaps %s with its neighbor on %s', async (cardName, actionName) => {
    const { getData } = await renderApp({ data: DATA });
    fireEvent(getControl(cardName), 'accessibilityAction', { nativeEvent: { actionName } });
    await advanceTimers();

    expect(sortInHomeOrder(getData().wishes).map((wish) => wish.id)).toEqual([
      'bike',
      'camera',
      'bag',
    ]);
  });

  it('offers no move outside the manual sort', async () => {
    await renderApp({ data: DATA });
    await pressControl(/^Sort by/);
    await selectOption('Priority');

    expect(getControl(/^Bike/).props.accessibilityActions).toBeUndefined();
  });
});

describe('with 2,000 wishes', () => {
  const largeData = buildData({
    wishes: range(2_000).map((index) =>
      buildWish({ id: `wish-${index}`, title: `Wish ${index}`, sortIndex: index }),
    ),
  });

  it('mounts only the cards near the viewport', async () => {
    await renderApp({ data: largeData });

    expect(listCardTitles().length).toBeGreaterThan(5);
    expect(listCardTitles().length).toBeLessThan(20);
  });

  it('renders one card again after a deposit', async () => {
    const { runtime } = await renderApp({ data: largeData });
    // Each render of a card gives its host view a new props object.
    const listCardProps = () => screen.getAllByTestId('wish-card').map((card) => card.props);
    const previousProps = listCardProps();

    const input = { amountMinor: 100, note: '', date: '2027-01-09' };
    await act(() =>
      runtime.store.commitChange((data, context) => addDeposit(data, 'wish-2', input, context)),
    );

    const changedProps = listCardProps().filter((props) => !previousProps.includes(props));
    expect(changedProps.map((props) => props.accessibilityLabel)).toEqual([
      expect.stringMatching(/^Wish 2,/),
    ]);
  });
});
