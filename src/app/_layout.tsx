import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { SignalFeedHost } from "~/components/link-setup/SignalFeedHost";
import { UpgradeHost } from "~/components/upgrade/UpgradeHost";
import { useTheme } from "~/theme/ThemeProvider";

export { RecoveryScreen as ErrorBoundary } from "~/components/navigation/RecoveryScreen";

/** A screen that a link opens has the hub behind it. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Stack
        screenOptions={{
          headerShown: false,
          // From iOS 26 the back swipe starts anywhere by default, and would take a pan from the map.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      <SignalFeedHost />
      <UpgradeHost />
    </>
  );
}
