import { useRef } from 'react';

/** Wraps runAction so that calls made while it runs, as from a double tap, are ignored. */
export function useExclusiveAction<Arguments extends unknown[]>(
  runAction: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => Promise<void> {
  const isRunningRef = useRef(false);
  return async (...actionArguments) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await runAction(...actionArguments);
    } finally {
      isRunningRef.current = false;
    }
  };
}
