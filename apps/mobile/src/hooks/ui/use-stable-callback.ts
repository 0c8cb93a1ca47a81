import { useCallback, useLayoutEffect, useRef } from "react";

/** Returns a function of constant identity that calls the newest `callback`. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callArguments: Arguments) => unknown,
): (...callArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callArguments) => void callbackRef.current(...callArguments), []);
}
