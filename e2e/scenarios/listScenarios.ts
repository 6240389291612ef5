import { openRoute, openSampleRoute, type Scenario, scrollToEnd, tapButton } from './Scenario';
import { getButton, getCard, getField } from '../support/app';
import { liftRow } from '../support/touch';

const selectTwoWishes: Scenario = async (page) => {
  await openSampleRoute(page, '/select');
  await page.getByRole('checkbox', { name: 'Kyoto' }).tap();
  await page.getByRole('checkbox', { name: 'Teapot' }).tap();
};

export const LIST_SCENARIOS: Record<string, Scenario> = {
  home: (page) => openSampleRoute(page, '/'),
  'home-empty': (page) => openRoute(page, '/'),
  'home-end': async (page) => {
    await openSampleRoute(page, '/');
    await scrollToEnd(page);
  },
  'home-drag': async (page) => {
    await openSampleRoute(page, '/');
    const touch = await liftRow(page, getCard(page, 'Kyoto'));
    await touch.moveToY(470);
  },
  'home-no-results': async (page) => {
    await openSampleRoute(page, '/');
    await page.getByRole('searchbox').fill('piano');
  },
  'home-hidden-matches': async (page) => {
    await openSampleRoute(page, '/');
    await page.getByRole('searchbox').fill('tech');
  },
  'home-state-sheet': async (page, t) => {
    await openSampleRoute(page, '/');
    await tapButton(page, `${t('state.want')} ·`);
  },
  'home-sort-sheet': async (page, t) => {
    await openSampleRoute(page, '/');
    await tapButton(page, t('home.sortBy'));
  },
  batch: selectTwoWishes,
  'batch-category-sheet': async (page, t) => {
    await selectTwoWishes(page, t);
    await getButton(page, t('wish.category')).tap();
  },
  'batch-confirmation': async (page, t) => {
    await selectTwoWishes(page, t);
    await getButton(page, t('common.delete')).tap();
  },
  overview: (page) => openSampleRoute(page, '/overview'),
  'overview-empty': (page) => openRoute(page, '/overview'),
  'overview-end': async (page) => {
    await openSampleRoute(page, '/overview');
    await scrollToEnd(page);
  },
  categories: (page) => openSampleRoute(page, '/categories'),
  'categories-empty': (page) => openRoute(page, '/categories'),
  'category-sheet-error': async (page, t) => {
    await openSampleRoute(page, '/categories');
    await getButton(page, /^Trips/).tap();
    await getField(page, t('categories.name')).fill('tech');
    await getButton(page, t('common.save')).tap();
  },
};
