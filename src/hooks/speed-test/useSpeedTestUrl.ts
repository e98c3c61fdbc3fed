import { useSettings } from "~/hooks/useSettings";

/** Returns the URL of the build configuration, or null if the build has none. */
export function getDefaultSpeedTestUrl(): string | null {
  return process.env.EXPO_PUBLIC_SPEED_TEST_URL || null;
}

/** The URL that a speed test uses: the user's own, else the build's, else null. */
export function useSpeedTestUrl(): string | null {
  return useSettings().speedTestUrl ?? getDefaultSpeedTestUrl();
}
