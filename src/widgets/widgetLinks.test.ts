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
