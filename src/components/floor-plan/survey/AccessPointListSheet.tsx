import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";
import type { SurveySession } from "~/hooks/survey/useSurveySession";

import { AccessPointList } from "./AccessPointList";

interface AccessPointListSheetProps {
  session: SurveySession;
  isOpen: boolean;
  onEdit: (apId: string) => void;
  onClose: () => void;
}

export function AccessPointListSheet({
  session,
  isOpen,
  onEdit,
  onClose,
}: AccessPointListSheetProps): ReactElement {
  const { t } = useTranslation("survey");
  const { content, setTool } = session;
  const hasAccessPoints = content.accessPoints.length > 0;

  function startAdding(): void {
    setTool("accessPoint");
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("accessPoints.title")}
      footer={
        <Button
          variant={hasAccessPoints ? "secondary" : "primary"}
          icon="access-point-plus"
          label={t("accessPoint.addTitle")}
          onPress={startAdding}
        />
      }
    >
      <AccessPointList session={session} onEdit={onEdit} />
    </Sheet>
  );
}
