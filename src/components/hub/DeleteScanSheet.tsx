import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/ConfirmSheet";
import { useLibraryMutation } from "~/hooks/hub/useLibraryMutation";
import type { Scan } from "~/lib/database/records";
import { deleteScan } from "~/lib/scans/deleteScans";

interface DeleteScanSheetProps {
  isOpen: boolean;
  scan: Scan;
  onClose: () => void;
  onDeleted: () => void;
}

export function DeleteScanSheet({
  isOpen,
  scan,
  onClose,
  onDeleted,
}: DeleteScanSheetProps): ReactElement {
  const { t } = useTranslation(["hub", "common"]);
  const deletion = useLibraryMutation((services) => deleteScan(services, scan.id), onDeleted);
  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      isBusy={deletion.isPending}
      title={t("scan.deleteTitle", { name: scan.name })}
      message={t("scan.deleteMessage")}
      confirmLabel={t("common:delete")}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
