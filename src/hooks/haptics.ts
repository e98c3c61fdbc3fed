import * as Haptics from "expo-haptics";
import { Platform } from "react-native";

import type { Settings } from "~/lib/settings/settings";

import { SETTINGS_KEY } from "./queries";
import { queryClient } from "./queryClient";

const HAPTIC_EFFECTS = {
  // On Android, selectionAsync runs the vibrator for 50 ms, which buzzes on every tap.
  selection: () =>
    Platform.OS === "android"
      ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick)
      : Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (queryClient.getQueryData<Settings>(SETTINGS_KEY)?.isHapticsEnabled)
    void HAPTIC_EFFECTS[effect]();
}
