import type { ReactElement } from "react";

import { NewPlanScreen } from "~/components/floor-plan/setup/NewPlanScreen";
import { RequireSignalLink } from "~/components/link-setup/RequireSignalLink";

export default function NewPlanRoute(): ReactElement {
  return (
    <RequireSignalLink>
      <NewPlanScreen />
    </RequireSignalLink>
  );
}
