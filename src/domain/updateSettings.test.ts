import { buildData } from '@test/builders';
import { expectRuleViolation } from '@test/expectRuleViolation';

import { updateSettings } from './updateSettings';

describe('updateSettings', () => {
  const data = buildData();

  it('changes only the settings in the patch', () => {
    expect(updateSettings(data, { theme: 'rose' }).settings).toEqual({
      ...data.settings,
      theme: 'rose',
    });
  });

  it('changes no wish when the default currency changes', () => {
    expect(updateSettings(data, { defaultCurrency: 'JPY' }).wishes).toBe(data.wishes);
  });

  it('returns the same data when the values are unchanged', () => {
    expect(updateSettings(data, { defaultCurrency: 'USD' })).toBe(data);
  });

  it('rejects a widget wish that does not exist', () => {
    expectRuleViolation(
      () => updateSettings(data, { widgetJarWishId: 'missing' }),
      'recordNotFound',
    );
  });
});
