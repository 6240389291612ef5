import pickBy from 'lodash/pickBy';

import { CURRENCY_CODES } from '@/domain/money/currency';
import {
  ACCENT_NAMES,
  APPEARANCES,
  LANGUAGES,
  type Settings,
  THEME_NAMES,
} from '@/domain/settings';
import { updateSettings } from '@/domain/updateSettings';

import { type CommandGenerator, createCommit } from './createSimulation';

export const generateUpdateSettings: CommandGenerator = ({ wishes }, { random }) => {
  const settings: Settings = {
    theme: random.pickItem(THEME_NAMES),
    accent: random.pickItem(ACCENT_NAMES),
    appearance: random.pickItem(APPEARANCES),
    language: random.pickItem(['system', ...LANGUAGES] as const),
    defaultCurrency: random.pickItem(CURRENCY_CODES),
    widgetJarWishId: random.pickItem([null, ...wishes.map((wish) => wish.id)]),
  };
  const patch: Partial<Settings> = pickBy(settings, () => random.pickBoolean(0.4));
  return {
    applyToModel: (model) => Object.assign(model.settings, patch),
    applyToApp: createCommit((data) => updateSettings(data, patch)),
  };
};
