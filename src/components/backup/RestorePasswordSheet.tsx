import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";

import { PasswordField } from "./PasswordField";

interface RestorePasswordSheetProps {
  wasIncorrect: boolean;
  onSubmit: (password: string) => void;
  onClose: () => void;
}

export function RestorePasswordSheet({
  wasIncorrect,
  onSubmit,
  onClose,
}: RestorePasswordSheetProps): ReactElement {
  const { t } = useTranslation("backup");
  const [password, setPassword] = useState("");
  const isEmpty = password === "";

  function submit(): void {
    if (!isEmpty) onSubmit(password);
  }

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("restore.passwordTitle")}
      footer={<Button label={t("restore.unlock")} disabled={isEmpty} onPress={submit} />}
    >
      <PasswordField
        autoFocus
        label={t("password.label")}
        autoComplete="current-password"
        returnKeyType="done"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        error={wasIncorrect && isEmpty ? t("error.passwordIncorrect") : null}
      />
    </Sheet>
  );
}
