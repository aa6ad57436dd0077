import { useRef, useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  runAction: (...args: Args) => void;
  isRunning: boolean;
}

/** Wraps an event handler so that a second press is ignored while `action` is still running. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>
): AsyncAction<Args> {
  // The ref blocks a second press that arrives before React has rendered the state.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { runAction, isRunning };
}
