import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the callback of the latest render. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
): (...callbackArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback(
    (...callbackArguments: Arguments) => callbackRef.current(...callbackArguments),
    [],
  );
}
