import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import { closeUnfinishedScanPrompt, useUnfinishedScanPromptStore } from "~/hooks/hub/scanStart";
import { useLibraryMutation } from "~/hooks/hub/useLibraryMutation";
import { refreshScan } from "~/hooks/queries";
import { updateRecord } from "~/lib/database/recordQueries";

import { DeleteScanSheet } from "./DeleteScanSheet";

/** A floor plan can be continued. An AR scan has lost its frame, so it is saved or discarded. */
export function UnfinishedScanSheet(): ReactElement | null {
  const { t } = useTranslation(["hub", "common"]);
  const { isOpen, scan, onResolved } = useUnfinishedScanPromptStore();
  const [isDiscarding, setIsDiscarding] = useState(false);

  const saving = useLibraryMutation(
    async ({ database }, scanId: string) => {
      await updateRecord(database, "scans", scanId, { state: "saved" });
      await refreshScan(scanId);
    },
    (_, scanId) => {
      closeUnfinishedScanPrompt();
      if (onResolved) onResolved();
      else router.push(`/scan/${scanId}`);
    },
  );

  if (scan === null) return null;
  const canContinue = scan.mode === "floorplan";
  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={closeUnfinishedScanPrompt}
        overline={t("unfinished.overline")}
        title={scan.name}
        footer={
          <>
            {canContinue && (
              <Button
                label={t("scan.continue")}
                onPress={() => {
                  closeUnfinishedScanPrompt();
                  router.push(`/scan/${scan.id}/survey`);
                }}
              />
            )}
            <Button
              variant={canContinue ? "secondary" : "primary"}
              label={t("unfinished.save")}
              isBusy={saving.isPending}
              onPress={() => saving.mutate(scan.id)}
            />
            <Button
              variant="danger"
              label={t("common:discard")}
              onPress={() => setIsDiscarding(true)}
            />
          </>
        }
      >
        <Text className="text-secondary">
          {t(canContinue ? "unfinished.planMessage" : "unfinished.cameraMessage")}
        </Text>
        {onResolved && <Text className="text-secondary">{t("unfinished.beforeNewScan")}</Text>}
      </Sheet>
      <DeleteScanSheet
        isOpen={isDiscarding}
        scan={scan}
        onClose={() => setIsDiscarding(false)}
        onDeleted={() => {
          setIsDiscarding(false);
          closeUnfinishedScanPrompt();
          onResolved?.();
        }}
      />
    </>
  );
}
