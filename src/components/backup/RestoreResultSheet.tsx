import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";
import { StatRow } from "~/components/ui/StatRow";
import { Text } from "~/components/ui/Text";
import type { RestoreCounts } from "~/lib/backup/restoreBackup";
import { formatNumber } from "~/lib/units/format";

export function RestoreResultSheet({
  counts,
  onClose,
}: {
  counts: RestoreCounts;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const { scanCount, projectCount, speedResultCount, skippedScanCount } = counts;
  const hasAddedRecords = scanCount + projectCount + speedResultCount > 0;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(hasAddedRecords ? "restore.doneTitle" : "restore.nothingNewTitle")}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <StatRow
        stats={[
          { value: formatNumber(scanCount), label: t("restore.scans"), tone: "primary" },
          { value: formatNumber(projectCount), label: t("restore.projects") },
          { value: formatNumber(speedResultCount), label: t("restore.speedResults") },
        ]}
      />
      {skippedScanCount > 0 && (
        <Text className="text-secondary">{t("restore.skipped", { count: skippedScanCount })}</Text>
      )}
    </Sheet>
  );
}
