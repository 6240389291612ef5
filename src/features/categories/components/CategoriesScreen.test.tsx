import { fireEvent, screen } from '@testing-library/react-native';

import { sortCategories } from '@/domain/categories/categoryNames';
import { buildCategory, buildData, buildWish } from '@test/builders';
import { advanceTimers, enterText, getControl, pressControl } from '@test/interactions';
import { renderApp } from '@test/renderApp';

async function openCategories() {
  const data = buildData({
    categories: [buildCategory(), buildCategory({ id: 'trips', name: 'Trips', sortIndex: 1 })],
    wishes: [buildWish({ categoryId: 'category-1' })],
  });
  const app = await renderApp({ data, url: '/categories' });
  return {
    ...app,
    listNames: () => sortCategories(app.getData().categories).map((category) => category.name),
  };
}

async function saveName(name: string) {
  await enterText('Name', name);
  await pressControl('Save');
}

describe('categories', () => {
  it('counts the wishes of a category', async () => {
    await openCategories();

    expect(getControl(/Tech/)).toHaveTextContent(/1 wish$/);
  });

  it('adds a category at the end', async () => {
    const { listNames } = await openCategories();
    await pressControl('New category');
    await saveName('Gifts');

    expect(listNames()).toEqual(['Tech', 'Trips', 'Gifts']);
  });

  it('rejects a name that differs from another only in case', async () => {
    await openCategories();
    await pressControl('New category');
    await saveName('TECH');

    expect(screen.getByText('A category with this name already exists.')).toBeOnTheScreen();
  });

  it('renames a category', async () => {
    const { listNames } = await openCategories();
    await pressControl(/Tech/);
    await saveName('Gadgets');

    expect(listNames()).toEqual(['Gadgets', 'Trips']);
  });

  it('moves the wishes of a deleted category to Uncategorized', async () => {
    const { getData } = await openCategories();
    await pressControl(/Tech/);
    await pressControl('Delete category');

    expect(getData()).toMatchObject({
      categories: [{ name: 'Trips' }],
      wishes: [{ categoryId: null }],
    });
  });

  it('reorders through an accessibility action', async () => {
    const { listNames } = await openCategories();
    fireEvent(getControl(/Trips/), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    });
    await advanceTimers();

    expect(listNames()).toEqual(['Trips', 'Tech']);
  });
});
