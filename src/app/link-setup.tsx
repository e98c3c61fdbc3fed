import type { ReactElement } from "react";

import { LinkSetupScreen } from "~/components/link-setup/LinkSetupScreen";
import { goBack } from "~/components/navigation/goBack";

export default function LinkSetupRoute(): ReactElement {
  return <LinkSetupScreen onContinue={goBack} />;
}
