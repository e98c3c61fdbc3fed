import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Section } from "~/components/ui/Section";
import { Text } from "~/components/ui/Text";
import { useRestore } from "~/hooks/backup/useRestore";

import { FailureNotice } from "./FailureNotice";
import { RestorePasswordSheet } from "./RestorePasswordSheet";
import { RestoreResultSheet } from "./RestoreResultSheet";
import { TaskProgressSheet } from "./TaskProgressSheet";

export function RestoreSection(): ReactElement {
  const { t } = useTranslation("backup");
  const { task, chooseFile, submitPassword } = useRestore();
  const { state, dismiss } = task;
  const failureCode = state.status === "failed" ? state.failure.code : null;

  return (
    <Section icon="tray-arrow-down" title={t("restore.heading")}>
      <Text className="text-secondary">{t("restore.message")}</Text>
      <FailureNotice title={t("restore.failed")} state={state} />
      <Button
        variant="secondary"
        icon="folder-open-outline"
        label={t("restore.action")}
        onPress={chooseFile}
      />
      <TaskProgressSheet title={t("restore.working")} task={task} />
      {(failureCode === "passwordRequired" || failureCode === "passwordIncorrect") && (
        <RestorePasswordSheet
          wasIncorrect={failureCode === "passwordIncorrect"}
          onSubmit={submitPassword}
          onClose={dismiss}
        />
      )}
      {state.status === "done" && <RestoreResultSheet counts={state.result} onClose={dismiss} />}
    </Section>
  );
}
