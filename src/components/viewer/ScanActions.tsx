import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { useUnitSystem } from "~/hooks/useSettings";
import type { Scan } from "~/lib/database/records";
import type { MapPlan } from "~/lib/map/mapDescription";
import { formatLength } from "~/lib/units/format";

/** The screens that change a scan: surveying and scale for a floor plan, alignment for a walk. */
export function ScanActions({ scan, plan }: { scan: Scan; plan: MapPlan | null }): ReactElement {
  const { t } = useTranslation("viewer");
  const unitSystem = useUnitSystem();

  if (scan.mode !== "floorplan" || plan === null) {
    return (
      <ListGroup>
        <ListRow
          icon="floor-plan"
          title={t(plan ? "actions.alignPlan" : "actions.attachPlan")}
          description={t(plan ? "actions.alignPlanHint" : "actions.attachPlanHint")}
          onPress={() => router.push(`/scan/${scan.id}/align`)}
        />
      </ListGroup>
    );
  }
  return (
    <ListGroup>
      <ListRow
        icon="map-marker-plus-outline"
        title={t("actions.continueSurvey")}
        description={t("actions.continueSurveyHint")}
        onPress={() => router.push(`/scan/${scan.id}/survey`)}
      />
      <ListRow
        icon="ruler-square"
        title={t("actions.correctScale")}
        description={t("actions.correctScaleHint", {
          width: formatLength(plan.bounds.width, unitSystem),
          height: formatLength(plan.bounds.height, unitSystem),
        })}
        onPress={() => router.push(`/scan/${scan.id}/scale`)}
      />
    </ListGroup>
  );
}
