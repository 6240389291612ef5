import isEqual from 'lodash/isEqual';

import type { AppData } from './model';
import { requireRecord } from './records';
import type { Settings } from './settings';

export function updateSettings(data: AppData, patch: Partial<Settings>): AppData {
  if (patch.widgetJarWishId) requireRecord(data.wishes, patch.widgetJarWishId);
  const settings = { ...data.settings, ...patch };
  return isEqual(settings, data.settings) ? data : { ...data, settings };
}
