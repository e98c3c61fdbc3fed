import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { ConfirmSheet } from "~/components/ui/ConfirmSheet";
import { IconButton } from "~/components/ui/IconButton";
import { useAlignment } from "~/hooks/plan/useAlignment";
import { refreshScan } from "~/hooks/queries";
import { showToast } from "~/hooks/toast";
import type { FloorPlan, ScanContent } from "~/lib/database/records";
import { detachPlan, realignPlan, toPlanImageFile } from "~/lib/floor-plan/planStorage";
import { useServices } from "~/services/ServicesContext";

import { AlignStep } from "./AlignStep";
import { useBackNavigation } from "./useBackNavigation";

export function RealignScreen({
  content,
  floorPlan,
}: {
  content: ScanContent;
  floorPlan: FloorPlan;
}): ReactElement {
  const { t } = useTranslation("plan");
  const services = useServices();
  const { scan } = content;
  const image = toPlanImageFile(floorPlan);
  const { originX, originY, rotationDeg, metersPerPx } = floorPlan;
  const alignment = useAlignment(content, image, { originX, originY, rotationDeg, metersPerPx });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { requestBack, leave, discardSheet } = useBackNavigation({
    discardMessage: alignment.hasChanges ? t("align.discardMessage") : null,
  });

  async function finishEdit(message: string): Promise<void> {
    await refreshScan(scan.id);
    showToast({ tone: "success", message });
    leave(goBack);
  }

  const saving = useMutation({
    mutationFn: () => realignPlan(services.database, scan, floorPlan.id, alignment.placement),
    onSuccess: () => finishEdit(t("align.saved")),
  });
  const removal = useMutation({
    mutationFn: () => detachPlan(services, floorPlan),
    onSuccess: () => finishEdit(t("align.removed")),
  });

  return (
    <>
      <AlignStep
        header={
          <AppHeader overline={scan.name} title={t("align.title")} onBack={requestBack}>
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t("align.remove")}
              onPress={() => setIsConfirmingRemoval(true)}
            />
          </AppHeader>
        }
        content={content}
        image={image}
        alignment={alignment}
        isBusy={saving.isPending || saving.isSuccess || removal.isPending}
        onSave={saving.mutate}
      />
      <ConfirmSheet
        isOpen={isConfirmingRemoval}
        isDestructive
        title={t("align.removeTitle")}
        message={t("align.removeMessage")}
        confirmLabel={t("align.removeConfirm")}
        onClose={() => setIsConfirmingRemoval(false)}
        onConfirm={() => {
          setIsConfirmingRemoval(false);
          removal.mutate();
        }}
      />
      {discardSheet}
    </>
  );
}
