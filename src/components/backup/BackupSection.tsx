import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { Section } from "~/components/ui/Section";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { Text } from "~/components/ui/Text";
import { useBackupTask } from "~/hooks/backup/useBackupTask";
import { createBackup, type BackupFile } from "~/lib/backup/createBackup";
import { useServices } from "~/services/ServicesContext";

import { BackupFilesSheet } from "./BackupFilesSheet";
import { FailureNotice } from "./FailureNotice";
import { PasswordField } from "./PasswordField";
import { TaskProgressSheet } from "./TaskProgressSheet";

export function BackupSection(): ReactElement {
  const { t } = useTranslation("backup");
  const services = useServices();
  const task = useBackupTask<BackupFile[]>();
  const [isProtected, setIsProtected] = useState(false);
  const [password, setPassword] = useState("");
  const [repeatedPassword, setRepeatedPassword] = useState("");
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isEmpty = password === "";
  const isMismatch = password !== repeatedPassword;

  function submit(): void {
    setWasSubmitted(isProtected);
    if (isProtected && (isEmpty || isMismatch)) return;
    task.start((options) =>
      createBackup(services, { ...options, password: isProtected ? password : undefined }),
    );
  }

  return (
    <Section icon="tray-arrow-up" title={t("create.heading")}>
      <Text className="text-secondary">{t("create.message")}</Text>
      <Card>
        <SwitchRow
          icon="lock-outline"
          title={t("create.protect")}
          description={t("create.protectDescription")}
          value={isProtected}
          onChange={setIsProtected}
        />
        {isProtected && (
          <View className="gap-3 border-t border-border p-4">
            <PasswordField
              label={t("password.label")}
              autoComplete="new-password"
              value={password}
              onChangeText={setPassword}
              error={wasSubmitted && isEmpty ? t("password.empty") : null}
            />
            <PasswordField
              label={t("create.repeatPassword")}
              autoComplete="new-password"
              returnKeyType="done"
              value={repeatedPassword}
              onChangeText={setRepeatedPassword}
              onSubmitEditing={submit}
              hint={t("create.passwordHint")}
              error={wasSubmitted && isMismatch ? t("create.mismatch") : null}
            />
          </View>
        )}
      </Card>
      <FailureNotice title={t("create.failed")} state={task.state} />
      <Button icon="archive-arrow-up-outline" label={t("create.action")} onPress={submit} />
      <TaskProgressSheet title={t("create.working")} task={task} />
      {task.state.status === "done" && (
        <BackupFilesSheet files={task.state.result} onClose={task.dismiss} />
      )}
    </Section>
  );
}
