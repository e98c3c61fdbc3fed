import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { usePlanDraft, type PlanDraft } from "~/hooks/plan/usePlanDraft";
import type { ScanContent } from "~/lib/database/records";
import { estimatePlanScale, getScanBounds } from "~/lib/floor-plan/planAlignment";
import type { ScaledPlan } from "~/lib/floor-plan/planStorage";

import { FirstAlignmentStep } from "./FirstAlignmentStep";
import { PlanSetupSteps } from "./PlanSetupSteps";
import { useBackNavigation } from "./useBackNavigation";

const STEP_COUNT = 4;

interface ImportStepsProps {
  content: ScanContent;
  draft: PlanDraft;
  onSubmit: (plan: ScaledPlan) => void;
}

function ImportSteps({ content, draft, onSubmit }: ImportStepsProps): ReactElement {
  const { t } = useTranslation(["plan", "common"]);
  const { state } = draft;
  const { requestBack, discardSheet } = useBackNavigation({
    discardMessage: draft.losesWorkOnReturn ? t("discardMessage") : null,
    onPreviousStep: state.step === "source" ? undefined : draft.returnToPreviousStep,
  });

  return (
    <>
      <PlanSetupSteps
        draft={draft}
        stepCount={STEP_COUNT}
        sourceHeading={t("source.attachHeading")}
        submitLabel={t("common:continue")}
        onBack={requestBack}
        onSubmit={onSubmit}
        headerAction={
          state.step === "scale" && (
            <Button
              size="compact"
              variant="secondary"
              label={t("scale.skip")}
              accessibilityLabel={t("scale.skipLabel")}
              onPress={() =>
                onSubmit({
                  image: state.image,
                  scale: estimatePlanScale(state.image, getScanBounds(content)),
                })
              }
            />
          )
        }
      />
      {discardSheet}
    </>
  );
}

/** Imports a plan for an AR scan that has none, and then aligns it. */
export function AttachPlanScreen({ content }: { content: ScanContent }): ReactElement {
  const { t } = useTranslation("plan");
  const draft = usePlanDraft();
  const [plan, setPlan] = useState<ScaledPlan | null>(null);

  if (plan === null) return <ImportSteps content={content} draft={draft} onSubmit={setPlan} />;
  return (
    <FirstAlignmentStep
      overline={t("stepOverline", { stepNumber: STEP_COUNT, stepCount: STEP_COUNT })}
      content={content}
      plan={plan}
      onPreviousStep={() => setPlan(null)}
    />
  );
}
