import range from 'lodash/range';

import { MAX_AMOUNT_MINOR } from '@/domain/limits';
import { CURRENCY_CODES } from '@/domain/money/currency';
import { createDefaultSettings } from '@/domain/settings';
import { buildCategory, buildDeposit, buildWish } from '@test/builders';

import { openRoute, type Scenario, scrollToEnd } from './Scenario';
import { getField, loadData } from '../support/app';

/** An 80-character title, the largest amount, ten currencies and thirty categories. */
const OVERFLOW_DATA = {
  settings: createDefaultSettings('KRW'),
  categories: range(30).map((index) =>
    buildCategory({
      id: `category-${index}`,
      name: `Weihnachtsgeschenkeideen Nr ${index + 10}`,
      sortIndex: index,
    }),
  ),
  wishes: [
    buildWish({
      title: 'A restored hanok with a courtyard garden and a view of the mountains near Jeonju',
      currency: 'KRW',
      targetMinor: MAX_AMOUNT_MINOR,
      categoryId: 'category-0',
      pinned: true,
      link: 'https://very-long-subdomain-of-a-property-agency.listings.example.com/1',
      reminderAt: '2027-09-29T14:00:00.000Z',
      targetDate: '2027-04-03',
    }),
    ...CURRENCY_CODES.map((currency, index) =>
      buildWish({
        id: currency,
        title: `Wish in ${currency}`,
        currency,
        targetMinor: MAX_AMOUNT_MINOR,
        categoryId: `category-${index}`,
      }),
    ),
  ],
  deposits: [
    buildDeposit({
      amountMinor: 44_444_444_444,
      note: 'Proceeds from the sale of the old apartment',
    }),
  ],
};

function createRouteScenario(path: string): Scenario {
  return async (page) => {
    const { language } = await page.evaluate(() => window.brimfulDev.getData().settings);
    await loadData(page, { ...OVERFLOW_DATA, settings: { ...OVERFLOW_DATA.settings, language } });
    await openRoute(page, path);
  };
}

export const OVERFLOW_SCENARIOS: Record<string, Scenario> = {
  'overflow-home': createRouteScenario('/'),
  'overflow-batch': createRouteScenario('/select'),
  'overflow-overview': createRouteScenario('/overview'),
  'overflow-categories': createRouteScenario('/categories'),
  'overflow-editor': createRouteScenario('/wish/wish-1/edit'),
  'overflow-detail': createRouteScenario('/wish/wish-1'),
  'overflow-detail-end': async (page, t) => {
    await createRouteScenario('/wish/wish-1')(page, t);
    await scrollToEnd(page);
  },
  'overflow-deposit': async (page, t) => {
    await createRouteScenario('/wish/wish-1/deposit')(page, t);
    await getField(page, t('deposit.amount')).fill('55555555555');
  },
};
