import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildData, buildDeposit, buildWish } from '@test/builders';
import { getControl, pressControl, selectOption } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const WISHES = [
  buildWish(),
  buildWish({ id: 'bike', title: 'Bike', sortIndex: 1 }),
  buildWish({ id: 'lamp', title: 'Lamp', sortIndex: -1, state: 'owned' }),
];

function renderScreen({ wishes = WISHES, widgetJarWishId = null } = {}) {
  const settings = { ...buildData().settings, widgetJarWishId };
  return renderApp({
    url: '/widgets',
    data: buildData({ wishes, deposits: [buildDeposit()], settings }),
  });
}

it('opens from Settings', async () => {
  const app = await renderApp({ url: '/settings' });
  await pressControl(/Widgets and watch/);
  expect(app.getPathname()).toBe('/widgets');
});

it('shows the first "want" wish until one is chosen', async () => {
  await renderScreen();
  expect(screen.getByText('Camera')).toBeOnTheScreen();
  expect(screen.getByText('$900.00 remaining')).toBeOnTheScreen();
});

it('sends the chosen wish to the widgets', async () => {
  const app = await renderScreen();
  await pressControl(/Choose a wish/);
  await selectOption(/Bike/);
  await app.waitUntilIdle();
  expect(screen.getByText('Bike')).toBeOnTheScreen();
  expect(app.services.widgets.snapshot.widgetJarWishId).toBe('bike');
});

it('returns to the automatic choice', async () => {
  const app = await renderScreen({ widgetJarWishId: 'bike' });
  await pressControl(/Choose a wish/);
  await selectOption(/Automatic/);
  expect(app.getData().settings.widgetJarWishId).toBeNull();
});

it('does not offer an owned wish', async () => {
  await renderScreen();
  await pressControl(/Choose a wish/);
  expect(screen.getAllByRole('radio')).toHaveLength(3);
  expect(screen.queryByText('Lamp')).toBeNull();
});

it('keeps a chosen wish selected after it is owned', async () => {
  await renderScreen({ widgetJarWishId: 'lamp' });
  await pressControl(/Choose a wish/);
  expect(getControl(/Lamp/, 'radio')).toBeChecked();
});

it('keeps the previous wish when the save fails', async () => {
  const app = await renderScreen();
  app.services.repository.failures.failOnce('saveData');
  await pressControl(/Choose a wish/);
  await selectOption(/Bike/);
  expect(screen.getByText('Camera')).toBeOnTheScreen();
});

it('mounts only the first options of 2,000 wishes', async () => {
  const wishes = Array.from({ length: 2_000 }, (_, index) => buildWish({ id: `wish-${index}` }));
  await renderScreen({ wishes });
  await pressControl(/Choose a wish/);
  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
});

it('opens the wish editor from the empty jar', async () => {
  await renderApp({ url: '/widgets' });
  await pressControl('Add a wish');
  expect(screen.getByRole('heading', { name: 'New wish' })).toBeOnTheScreen();
});

it('explains how to add a widget on this platform only', async () => {
  await renderScreen();
  const expectedText = Platform.OS === 'ios' ? /then Add Widget/ : /drag a widget into place/;
  expect(screen.getByText(/Touch and hold/)).toHaveTextContent(expectedText);
});

it('explains how to install the watch app', async () => {
  await renderScreen();
  expect(screen.getByText(/Open the Watch app/)).toBeOnTheScreen();
});
