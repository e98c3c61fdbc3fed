import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/ConfirmSheet";

interface DiscardSheetProps {
  isOpen: boolean;
  /** Says what would be lost. */
  message: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardSheet({
  isOpen,
  message,
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={isOpen}
      isDestructive
      title={t("discardChanges.title")}
      message={message}
      cancelLabel={t("keepEditing")}
      confirmLabel={t("discard")}
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onDiscard();
      }}
    />
  );
}
