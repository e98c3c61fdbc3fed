import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/Notice";
import type { BackupTaskState } from "~/hooks/backup/useBackupTask";

/** Password failures are shown beside the password field instead. */
export function FailureNotice({
  title,
  state,
}: {
  title: string;
  state: BackupTaskState<unknown>;
}): ReactElement | null {
  const { t } = useTranslation("backup");
  if (state.status !== "failed") return null;
  const { code, scanName } = state.failure;
  if (code === "passwordRequired" || code === "passwordIncorrect") return null;
  return (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={title}
      message={t(`error.${code}`, { name: scanName })}
    />
  );
}
