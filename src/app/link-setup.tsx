import { router, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { LinkSetupScreen } from "~/components/link-setup/LinkSetupScreen";
import { goBack } from "~/components/navigation/goBack";

/** Any app can open this route with any `next`, so only a path inside this app is followed. */
const INTERNAL_PATH_PATTERN = /^\/(?!\/)/;

export default function LinkSetupRoute(): ReactElement {
  const { next = "" } = useLocalSearchParams<{ next?: string }>();
  return (
    <LinkSetupScreen
      onContinue={() => (INTERNAL_PATH_PATTERN.test(next) ? router.replace(next) : goBack())}
    />
  );
}
