import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "~/components/ui/Button";
import { playHaptic } from "~/hooks/haptics";
import type { ScaleForm } from "~/hooks/plan/useScaleForm";
import { useUnitSystem } from "~/hooks/useSettings";
import { formatPlanSize } from "~/lib/floor-plan/formatPlanSize";
import type { PlanImageFile } from "~/lib/floor-plan/planImport";
import {
  computePlanScale,
  getPlanSize,
  isPlanImplausiblySmall,
  type PlanScale,
  type ScaleError,
} from "~/lib/floor-plan/referenceLine";

import { EditorLayout } from "./EditorLayout";
import { Readout } from "./Readout";
import { ScaleCanvas } from "./ScaleCanvas";
import { ScaleFields } from "./ScaleFields";

/** More typing cannot fix these, so they show at once. The others wait until the user is done. */
const IMMEDIATE_ERRORS: (ScaleError | undefined)[] = ["lineTooLong", "planTooLarge"];

interface ScaleStepProps {
  header: ReactNode;
  image: PlanImageFile;
  form: ScaleForm;
  /** Shown below the field when there is no warning. */
  hint?: string;
  submitLabel: string;
  isBusy?: boolean;
  onSubmit: (scale: PlanScale) => void;
}

export function ScaleStep({
  header,
  image,
  form,
  hint,
  submitLabel,
  isBusy,
  onSubmit,
}: ScaleStepProps): ReactElement {
  const { t } = useTranslation("plan");
  const unitSystem = useUnitSystem();
  const [isValidated, setIsValidated] = useState(false);
  const { line, lengthText, unit } = form;
  const { scale, error } = computePlanScale(image, line, lengthText, unit);
  const planSize = scale ? getPlanSize(image, scale.metersPerPx) : null;

  function submitScale(): void {
    setIsValidated(true);
    if (scale === undefined) return playHaptic("warning");
    Keyboard.dismiss();
    onSubmit(scale);
  }

  return (
    <EditorLayout
      header={header}
      canvas={
        <ScaleCanvas
          image={image}
          line={line}
          lengthM={scale?.referenceLine.lengthM}
          onChange={form.setLine}
        />
      }
      footer={
        <>
          <Readout
            label={t("scale.planSize")}
            value={planSize ? formatPlanSize(planSize, unitSystem) : t("scale.unknownSize")}
          />
          <Button
            className="min-w-[120px] max-w-[55%]"
            label={submitLabel}
            isBusy={isBusy}
            onPress={submitScale}
          />
        </>
      }
    >
      <ScaleFields
        form={form}
        error={isValidated || IMMEDIATE_ERRORS.includes(error) ? error : undefined}
        hint={planSize && isPlanImplausiblySmall(planSize) ? t("scale.smallPlanHint") : hint}
        onChangeText={(text) => {
          setIsValidated(false);
          form.setLengthText(text);
        }}
        onBlur={() => setIsValidated((current) => current || lengthText !== "")}
      />
    </EditorLayout>
  );
}
