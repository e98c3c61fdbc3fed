import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import type { PlanDraft } from "~/hooks/plan/usePlanDraft";
import type { ScaledPlan } from "~/lib/floor-plan/planStorage";

import { CropStep } from "./CropStep";
import { PageStep } from "./PageStep";
import { PreparingSheet } from "./PreparingSheet";
import { ScaleStep } from "./ScaleStep";
import { SourceStep } from "./SourceStep";

/** Choosing a page is part of choosing the file. */
const STEP_NUMBERS = { source: 1, page: 1, crop: 2, scale: 3 };

interface PlanSetupStepsProps {
  draft: PlanDraft;
  /** Includes the steps that the caller adds after the scale. */
  stepCount: number;
  sourceHeading: string;
  /** A control at the end of the header. */
  headerAction?: ReactNode;
  submitLabel: string;
  isBusy?: boolean;
  onBack: () => void;
  onSubmit: (plan: ScaledPlan) => void;
}

/** Shows the current step of `draft`. */
export function PlanSetupSteps(props: PlanSetupStepsProps): ReactElement {
  const { draft, stepCount, sourceHeading, headerAction, submitLabel, isBusy, onBack, onSubmit } =
    props;
  const { t } = useTranslation("plan");
  const { state, task } = draft;
  const stepProps = {
    problem: task.problem,
    header: (
      <AppHeader
        overline={t("stepOverline", { stepNumber: STEP_NUMBERS[state.step], stepCount })}
        title={t(`${state.step}.title`)}
        onBack={onBack}
      >
        {headerAction}
      </AppHeader>
    ),
  };

  return (
    <>
      {state.step === "source" && (
        <SourceStep
          {...stepProps}
          heading={sourceHeading}
          onPick={(source) => void draft.pickFile(source)}
        />
      )}
      {state.step === "page" && (
        <PageStep
          {...stepProps}
          pages={state.pages.filter((page) => page.kind === "pdf")}
          onSelect={(page) => void draft.openPage(state, page)}
        />
      )}
      {state.step === "crop" && (
        <CropStep
          {...stepProps}
          preview={state.preview}
          crop={state.crop}
          onChange={(crop) => draft.changeCrop(state, crop)}
          onContinue={() => void draft.applyCrop(state)}
        />
      )}
      {state.step === "scale" && (
        <ScaleStep
          header={stepProps.header}
          image={state.image}
          form={draft.scaleForm}
          submitLabel={submitLabel}
          isBusy={isBusy}
          onSubmit={(scale) => onSubmit({ image: state.image, scale })}
        />
      )}
      {task.isRunning && <PreparingSheet onCancel={task.cancel} />}
    </>
  );
}
