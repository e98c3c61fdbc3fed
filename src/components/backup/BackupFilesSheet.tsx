import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Icon } from "~/components/ui/Icon";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Notice } from "~/components/ui/Notice";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import type { BackupFile } from "~/lib/backup/createBackup";
import { formatNumber } from "~/lib/units/format";
import { useServices } from "~/services/ServicesContext";

const ZIP_TYPE = { mimeType: "application/zip", uti: "public.zip-archive" };
const ENCRYPTED_TYPE = { mimeType: "application/octet-stream", uti: "public.data" };
const MIN_SHOWN_MEGABYTES = 0.1;

/** Shares the files in turn. The system does not report a cancelled share, so each can be repeated. */
export function BackupFilesSheet({
  files,
  onClose,
}: {
  files: readonly BackupFile[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const { fileStorage, shareSheet } = useServices();
  const [sharedFiles, setSharedFiles] = useState<BackupFile[]>([]);
  const sharing = useMutation({
    mutationFn: ({ path, fileName, isEncrypted }: BackupFile) =>
      shareSheet.shareFile({
        uri: fileStorage.getUri(path),
        fileName,
        ...(isEncrypted ? ENCRYPTED_TYPE : ZIP_TYPE),
      }),
    onSuccess: (_, file) => setSharedFiles([...sharedFiles, file]),
    meta: { showsOwnError: true },
  });
  const nextFile = files.find((file) => !sharedFiles.includes(file));
  const hasParts = files.length > 1;

  function describeFile({ scanCount, byteCount }: BackupFile): string {
    const size = t("create.megabytes", {
      value: formatNumber(Math.max(MIN_SHOWN_MEGABYTES, byteCount / 1e6), 1),
    });
    return t("create.fileDetails", { count: scanCount, size });
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("create.readyTitle")}
      footer={
        nextFile ? (
          <Button
            icon="export-variant"
            label={
              hasParts
                ? t("create.sharePart", { number: files.indexOf(nextFile) + 1 })
                : t("create.share")
            }
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(nextFile)}
          />
        ) : (
          <Button label={t("common:done")} onPress={onClose} />
        )
      }
    >
      <Text className="text-secondary">{t("create.readyMessage", { count: files.length })}</Text>
      <ListGroup>
        {files.map((file, index) => (
          <ListRow
            key={file.path}
            icon={file.isEncrypted ? "file-lock-outline" : "folder-zip-outline"}
            title={
              hasParts
                ? t("create.part", { number: index + 1, total: files.length })
                : t("create.file")
            }
            description={describeFile(file)}
            trailing={<Icon name="export-variant" color="textTertiary" />}
            disabled={sharing.isPending}
            onPress={() => sharing.mutate(file)}
          />
        ))}
      </ListGroup>
      {sharing.isError && (
        <Notice tone="danger" icon="alert-circle-outline" message={t("create.shareFailed")} />
      )}
    </Sheet>
  );
}
