import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import type { BackupTask } from "~/hooks/backup/useBackupTask";

export function TaskProgressSheet({
  title,
  task,
}: {
  title: string;
  task: Pick<BackupTask<unknown>, "state" | "dismiss">;
}): ReactElement {
  const { t } = useTranslation(["backup", "common"]);
  const { state, dismiss } = task;
  return (
    <Sheet
      isOpen={state.status === "running"}
      onClose={dismiss}
      title={title}
      footer={<Button variant="secondary" label={t("common:cancel")} onPress={dismiss} />}
    >
      <ProgressBar
        accessibilityLabel={title}
        progress={state.status === "running" ? state.progress : 1}
      />
      <KeepOpenNote />
    </Sheet>
  );
}

/** The screen stays on while this is shown, since a locked phone suspends the task. */
function KeepOpenNote(): ReactElement {
  const { t } = useTranslation("backup");
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <Text variant="caption">{t("keepOpen")}</Text>;
}
