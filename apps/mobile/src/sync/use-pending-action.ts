import { useCallback, useState } from "react";

type AsyncAction<Arguments extends unknown[], Result> = (...args: Arguments) => Promise<Result>;

/** Wraps `action`, and also returns whether a call to the wrapper is in flight. */
export function usePendingAction<Arguments extends unknown[], Result>(
  action: AsyncAction<Arguments, Result>,
): [AsyncAction<Arguments, Result>, boolean] {
  const [pendingCount, setPendingCount] = useState(0);
  const runAction = useCallback(
    (...args: Arguments) => {
      setPendingCount((count) => count + 1);
      return action(...args).finally(() => setPendingCount((count) => count - 1));
    },
    [action],
  );
  return [runAction, pendingCount > 0];
}
