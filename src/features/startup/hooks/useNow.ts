import { useEffect, useReducer } from 'react';

import { useServices } from './useRuntime';

/** Returns the current time, and renders again on foreground, when days may have passed. */
export function useNow(): Date {
  const { system, getNow } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => system.addForegroundListener(forceRender), [system]);
  return getNow();
}
