import { useEffect, useState } from "react";
import { AppState } from "react-native";

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time, updated each minute and on a return to the foreground. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, []);
  return now;
}
