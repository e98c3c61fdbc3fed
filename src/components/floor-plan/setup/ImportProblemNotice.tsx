import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import type { ImportProblem } from "~/hooks/plan/useImportTask";
import { MAX_PLAN_FILE_BYTES, MAX_PLAN_SOURCE_PIXELS } from "~/lib/limits";
import { useServices } from "~/services/ServicesContext";

const LIMITS = {
  maxMegabytes: MAX_PLAN_FILE_BYTES / 1e6,
  maxMegapixels: MAX_PLAN_SOURCE_PIXELS / 1e6,
};

export function ImportProblemNotice({ problem }: { problem: ImportProblem }): ReactElement {
  const { t } = useTranslation(["plan", "common"]);
  const { permissions } = useServices();
  const isCameraProblem = problem === "cameraDenied" || problem === "cameraBlocked";
  return (
    <Notice
      tone={isCameraProblem ? "warning" : "danger"}
      icon={isCameraProblem ? "camera-off-outline" : "file-alert-outline"}
      title={t(`problem.${problem}.title`, LIMITS)}
      message={t(`problem.${problem}.message`)}
    >
      {problem === "cameraBlocked" ? (
        <Button
          size="compact"
          variant="secondary"
          label={t("common:openSettings")}
          onPress={() => void permissions.openSystemSettings()}
        />
      ) : null}
    </Notice>
  );
}
