import { CATALOGS } from '@/i18n/catalogs';
import { buildSnapshot, buildSnapshotWish } from '@test/widgets/buildSnapshot';

import { createWidgetContent } from './createWidgetContent';

const GERMAN = { language: 'de', formatLocale: 'de-DE' };

it("formats numbers in the snapshot's locale", () => {
  const snapshot = buildSnapshot([buildSnapshotWish({ currency: 'EUR' })], GERMAN);
  expect(createWidgetContent('JarWidget', snapshot, new Map()).wishes).toMatchObject([
    { percentText: '65\u00A0%', remainingText: expect.stringContaining('420,00\u00A0€') },
  ]);
});

it("translates into the snapshot's language", () => {
  const { emptyState } = createWidgetContent('JarWidget', buildSnapshot([], GERMAN), new Map());
  expect(emptyState.title).toBe(CATALOGS.de.widgets.emptyTitle);
});
