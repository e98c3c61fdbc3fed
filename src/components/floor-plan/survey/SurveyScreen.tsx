import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";

import { LocationNotice } from "~/components/link-setup/LocationNotice";
import { NotFoundScreen } from "~/components/navigation/NotFoundScreen";
import type { ScanContent } from "~/lib/database/records";

import { SurveyWorkspace } from "./SurveyWorkspace";

export function SurveyScreen({ content }: { content: ScanContent }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { scan, floorPlan } = content;
  if (scan.mode !== "floorplan" || floorPlan === null) return <NotFoundScreen />;
  return (
    <>
      {/* A corrected scale changes every coordinate, so the undo history and the zoom start over. */}
      <SurveyWorkspace key={floorPlan.metersPerPx} content={content} floorPlan={floorPlan} />
      <LocationNotice />
    </>
  );
}
