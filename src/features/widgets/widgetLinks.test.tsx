import { screen } from '@testing-library/react-native';

import { createDepositUrl, HOME_URL, NEW_WISH_URL } from '@/widgets/widgetLinks';
import { buildData, buildWish } from '@test/builders';
import { renderApp } from '@test/renderApp';

/** The host of an app link is the first segment of its route. */
function toPath(url) {
  return url.replace('app://', '/');
}

it.each(['wish-1', 'a/b', 'a?b#c', 'two words', '100%', '相机', 'new'])(
  'opens the deposit sheet of the wish with id "%s"',
  async (id) => {
    await renderApp({
      url: toPath(createDepositUrl(id)),
      data: buildData({ wishes: [buildWish({ id })] }),
    });
    expect(screen.getByRole('radio', { name: 'Withdraw' })).toBeOnTheScreen();
  },
);

it.each([
  [HOME_URL, 'Wishes'],
  [NEW_WISH_URL, 'New wish'],
])('routes the empty state link %s to the screen "%s"', async (url, expectedHeading) => {
  await renderApp({ url: toPath(url) });
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
