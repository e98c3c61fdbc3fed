import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { usePlanDraft } from "~/hooks/plan/usePlanDraft";
import { refreshLibrary } from "~/hooks/queries";
import { createPlanScan, type ScaledPlan } from "~/lib/floor-plan/planStorage";
import { suggestPlanName } from "~/lib/floor-plan/suggestPlanName";
import { useServices } from "~/services/ServicesContext";

import { PlanSetupSteps } from "./PlanSetupSteps";
import { useBackNavigation } from "./useBackNavigation";

export function NewPlanScreen(): ReactElement {
  const { t } = useTranslation(["plan", "hub"]);
  const services = useServices();
  const draft = usePlanDraft();
  const { requestBack, leave, discardSheet } = useBackNavigation({
    discardMessage: draft.losesWorkOnReturn ? t("discardMessage") : null,
    onPreviousStep: draft.state.step === "source" ? undefined : draft.returnToPreviousStep,
  });

  function getScanName(): string {
    if (draft.state.step !== "scale") return t("defaultName");
    const { fileName, pages, page } = draft.state;
    const name = suggestPlanName(fileName) ?? t("defaultName");
    return pages.length > 1 ? t("pageName", { name, pageNumber: pages.indexOf(page) + 1 }) : name;
  }

  const creation = useMutation({
    mutationFn: (plan: ScaledPlan) =>
      createPlanScan(services, plan, {
        name: getScanName(),
        defaultProjectName: t("hub:defaultProjectName"),
      }),
    onSuccess(scanId) {
      void refreshLibrary();
      leave(() => router.replace(`/scan/${scanId}/survey`));
    },
  });

  return (
    <>
      <PlanSetupSteps
        draft={draft}
        stepCount={3}
        sourceHeading={t("source.newHeading")}
        submitLabel={t("scale.startSurvey")}
        isBusy={creation.isPending || creation.isSuccess}
        onBack={requestBack}
        onSubmit={creation.mutate}
      />
      {discardSheet}
    </>
  );
}
