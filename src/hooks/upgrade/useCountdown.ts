import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Counts down to 0, once a second. Time in the background does not count. */
export function useCountdown(durationSeconds: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  useEffect(() => {
    const timer = setInterval(() => {
      if (AppState.currentState !== "background")
        setRemainingSeconds((seconds) => Math.max(0, seconds - 1));
    }, 1000);
    return () => clearInterval(timer);
  }, []);
  return remainingSeconds;
}
