import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@test/fakes/createFakeServices';
import { enterText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

const LINK = 'https://shop.example.com/p/1';
const CAPTURED_TEXT = `Trail shoes ${LINK}`;

function readTitleAndLink() {
  return ['Title', 'Link'].map((label) => screen.getByLabelText(label).props.value);
}

describe('capturing text with a link', () => {
  it.each(['Title', 'Link'])('fills both fields from a paste into %s', async (label) => {
    await renderApp({ url: '/add-wish' });
    await enterText(label, CAPTURED_TEXT);

    expect(readTitleAndLink()).toEqual(['Trail shoes', LINK]);
  });

  it('keeps a typed title', async () => {
    await renderApp({ url: '/add-wish' });
    await enterText('Title', 'Runners');
    await enterText('Link', CAPTURED_TEXT);

    expect(readTitleAndLink()).toEqual(['Runners', LINK]);
  });

  it('keeps a typed link', async () => {
    await renderApp({ url: '/add-wish' });
    await enterText('Link', 'other.example.com');
    await enterText('Title', CAPTURED_TEXT);

    expect(readTitleAndLink()).toEqual([CAPTURED_TEXT, 'other.example.com']);
  });

  it('does not split a link while it is being typed', async () => {
    await renderApp({ url: '/add-wish' });
    await enterText('Title', 'See https://');
    await enterText('Title', 'See https://example.co');

    expect(readTitleAndLink()).toEqual(['See https://example.co', '']);
  });

  it('fills the editor from text that another app shared', async () => {
    const services = createFakeServices();
    services.sharing.sharedText = CAPTURED_TEXT;
    await renderApp({ url: '/expo-sharing', services });

    expect(readTitleAndLink()).toEqual(['Trail shoes', LINK]);
  });
});
