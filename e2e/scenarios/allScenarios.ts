import { DETAIL_SCENARIOS } from './detailScenarios';
import { EDITOR_SCENARIOS } from './editorScenarios';
import { LARGE_TEXT_SCENARIOS } from './largeTextScenarios';
import { LIST_SCENARIOS } from './listScenarios';
import { OVERFLOW_SCENARIOS } from './overflowScenarios';
import { SETTINGS_SCENARIOS } from './settingsScenarios';

/** Every screen, sheet and state, for the screenshots and the accessibility checks. */
export const ALL_SCENARIOS = Object.entries({
  ...LIST_SCENARIOS,
  ...DETAIL_SCENARIOS,
  ...EDITOR_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...OVERFLOW_SCENARIOS,
  ...LARGE_TEXT_SCENARIOS,
});
