import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import type { ImportProblem } from "~/hooks/plan/useImportTask";
import {
  isUncropped,
  NO_CROP,
  type PlanCrop,
  type PlanImageFile,
} from "~/lib/floor-plan/planImport";

import { CropCanvas } from "./CropCanvas";
import { EditorLayout } from "./EditorLayout";
import { ImportProblemNotice } from "./ImportProblemNotice";

interface CropStepProps {
  header: ReactNode;
  preview: PlanImageFile;
  crop: PlanCrop;
  problem: ImportProblem | null;
  onChange: (crop: PlanCrop) => void;
  onContinue: () => void;
}

export function CropStep({
  header,
  preview,
  crop,
  problem,
  onChange,
  onContinue,
}: CropStepProps): ReactElement {
  const { t } = useTranslation(["plan", "common"]);

  function rotate(quarterTurnCount: number): void {
    onChange({ ...crop, quarterTurnCount: (crop.quarterTurnCount + quarterTurnCount + 4) % 4 });
  }

  return (
    <EditorLayout
      header={header}
      canvas={<CropCanvas preview={preview} crop={crop} onChange={onChange} />}
      footer={
        <>
          <IconButton
            icon="rotate-left"
            accessibilityLabel={t("crop.rotateLeft")}
            onPress={() => rotate(-1)}
          />
          <IconButton
            icon="rotate-right"
            accessibilityLabel={t("crop.rotateRight")}
            onPress={() => rotate(1)}
          />
          <IconButton
            icon="undo"
            accessibilityLabel={t("crop.reset")}
            disabled={isUncropped(crop)}
            onPress={() => onChange(NO_CROP)}
          />
          <Button className="flex-1" label={t("common:continue")} onPress={onContinue} />
        </>
      }
    >
      {problem ? (
        <ImportProblemNotice problem={problem} />
      ) : (
        <Text variant="caption" className="text-center">
          {t("crop.hint")}
        </Text>
      )}
    </EditorLayout>
  );
}
