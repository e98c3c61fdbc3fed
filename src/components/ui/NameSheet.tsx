import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MAX_NAME_LENGTH } from "~/lib/limits";
import { validateName } from "~/lib/scans/validateName";

import { Button } from "./Button";
import { FormSheet } from "./FormSheet";
import { TextField } from "./TextField";

interface NameSheetProps {
  isOpen: boolean;
  title: string;
  overline?: string;
  initialName: string;
  placeholder?: string;
  submitLabel?: string;
  isBusy?: boolean;
  /** Receives a valid, trimmed name. The caller closes the sheet once the name is stored. */
  onSubmit: (name: string) => void;
  onClose: () => void;
  /** Shown below the field. */
  children?: ReactNode;
}

export function NameSheet({
  isOpen,
  title,
  overline,
  initialName,
  placeholder,
  submitLabel,
  isBusy,
  onSubmit,
  onClose,
  children,
}: NameSheetProps): ReactElement {
  const { t } = useTranslation();
  const [editedName, setEditedName] = useState<string | null>(null);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) setEditedName(null);
  }

  const name = editedName ?? initialName;
  const nameError = validateName(name);

  function submitName(): void {
    if (isBusy) return;
    if (nameError === null) onSubmit(name.trim());
    else setEditedName(name);
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={onClose}
      hasUnsavedChanges={name !== initialName && nameError !== "empty"}
      title={title}
      overline={overline}
      footer={<Button label={submitLabel ?? t("save")} isBusy={isBusy} onPress={submitName} />}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t("name")}
        value={name}
        placeholder={placeholder}
        returnKeyType="done"
        error={
          editedName !== null && nameError
            ? t(`nameError.${nameError}`, { max: MAX_NAME_LENGTH })
            : null
        }
        onChangeText={setEditedName}
        onSubmitEditing={submitName}
      />
      {children}
    </FormSheet>
  );
}
