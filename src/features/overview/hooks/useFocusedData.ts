import { useIsFocused } from 'expo-router';
import { useState } from 'react';

import type { AppData } from '@/domain/model';
import { useAppData } from '@/features/startup/hooks/useRuntime';

/** Follows the data only while the screen is focused, so that a hidden tab recalculates nothing. */
export function useFocusedData(): AppData {
  const isFocused = useIsFocused();
  const currentData = useAppData((data) => data);
  const [focusedData, setFocusedData] = useState(currentData);
  if (isFocused && focusedData !== currentData) setFocusedData(currentData);
  return focusedData;
}
