import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { useScaleForm } from "~/hooks/plan/useScaleForm";
import { refreshScan } from "~/hooks/queries";
import { showToast } from "~/hooks/toast";
import type { FloorPlan, Scan } from "~/lib/database/records";
import { rescalePlan, toPlanImageFile } from "~/lib/floor-plan/planStorage";
import { parseReferenceLine, type PlanScale } from "~/lib/floor-plan/referenceLine";
import { useServices } from "~/services/ServicesContext";

import { ScaleStep } from "./ScaleStep";
import { useBackNavigation } from "./useBackNavigation";

export function RescaleScreen({
  scan,
  floorPlan,
}: {
  scan: Scan;
  floorPlan: FloorPlan;
}): ReactElement {
  const { t } = useTranslation(["plan", "common"]);
  const { database } = useServices();
  const form = useScaleForm(parseReferenceLine(floorPlan.refLineJson));
  const { requestBack, leave, discardSheet } = useBackNavigation({
    discardMessage: form.hasChanges ? t("rescale.discardMessage") : null,
  });

  const rescaling = useMutation({
    mutationFn: (scale: PlanScale) => rescalePlan(database, floorPlan, scale),
    async onSuccess() {
      await refreshScan(scan.id);
      showToast({ tone: "success", message: t("rescale.saved") });
      leave(goBack);
    },
  });

  return (
    <>
      <ScaleStep
        header={<AppHeader overline={scan.name} title={t("rescale.title")} onBack={requestBack} />}
        image={toPlanImageFile(floorPlan)}
        form={form}
        hint={t("rescale.hint")}
        submitLabel={t("common:save")}
        isBusy={rescaling.isPending || rescaling.isSuccess}
        onSubmit={rescaling.mutate}
      />
      {discardSheet}
    </>
  );
}
