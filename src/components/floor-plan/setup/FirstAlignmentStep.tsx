import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { useAlignment } from "~/hooks/plan/useAlignment";
import { refreshScan } from "~/hooks/queries";
import { showToast } from "~/hooks/toast";
import type { ScanContent } from "~/lib/database/records";
import { centerPlanOn, getScanBounds } from "~/lib/floor-plan/planAlignment";
import { attachPlan, type ScaledPlan } from "~/lib/floor-plan/planStorage";
import { useServices } from "~/services/ServicesContext";

import { AlignStep } from "./AlignStep";
import { useBackNavigation } from "./useBackNavigation";

interface FirstAlignmentStepProps {
  overline: string;
  content: ScanContent;
  plan: ScaledPlan;
  onPreviousStep: () => void;
}

/** Aligns a plan that is not stored yet. Saving attaches it to the scan. */
export function FirstAlignmentStep({
  overline,
  content,
  plan,
  onPreviousStep,
}: FirstAlignmentStepProps): ReactElement {
  const { t } = useTranslation("plan");
  const services = useServices();
  const [centeredPlacement] = useState(() =>
    centerPlanOn(getScanBounds(content), plan.image, plan.scale.metersPerPx),
  );
  const alignment = useAlignment(content, plan.image, centeredPlacement);
  const { requestBack, leave, discardSheet } = useBackNavigation({
    discardMessage: alignment.hasChanges ? t("align.discardMessage") : null,
    onPreviousStep,
  });

  const saving = useMutation({
    mutationFn: () => attachPlan(services, content.scan, plan, alignment.placement),
    async onSuccess() {
      await refreshScan(content.scan.id);
      showToast({ tone: "success", message: t("align.saved") });
      leave(goBack);
    },
  });

  return (
    <>
      <AlignStep
        header={<AppHeader overline={overline} title={t("align.title")} onBack={requestBack} />}
        content={content}
        image={plan.image}
        alignment={alignment}
        isBusy={saving.isPending || saving.isSuccess}
        onSave={saving.mutate}
      />
      {discardSheet}
    </>
  );
}
