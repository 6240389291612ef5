import * as fc from 'fast-check';

import { createDepositUrl } from './widgetLinks';

it('encodes any wishId as one path segment', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), (wishId) => {
      const [, segment] = createDepositUrl(wishId).match(/^app:\/\/wish\/([^/?#\s]*)\/deposit$/);
      expect(decodeURIComponent(segment)).toBe(wishId);
    }),
  );
});

it('replaces a lone surrogate, which no URL can hold', () => {
  expect(createDepositUrl('a\uD800')).toBe('app://wish/a%EF%BF%BD/deposit');
});
