import * as Haptics from "expo-haptics";

import type { Settings } from "~/lib/settings/settings";

import { SETTINGS_KEY } from "./queries";
import { queryClient } from "./queryClient";

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  if (queryClient.getQueryData<Settings>(SETTINGS_KEY)?.isHapticsEnabled)
    void HAPTIC_EFFECTS[effect]();
}
