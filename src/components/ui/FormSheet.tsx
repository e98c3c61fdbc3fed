import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "./ConfirmSheet";
import { Sheet } from "./Sheet";
import type { SheetProps } from "./SheetPanel";

interface FormSheetProps extends SheetProps {
  hasUnsavedChanges: boolean;
}

/** A sheet that asks before a dismissal discards what the user typed. */
export function FormSheet({ hasUnsavedChanges, onClose, ...props }: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Sheet {...props} onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose} />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t("discardChanges.title")}
        message={t("discardChanges.message")}
        cancelLabel={t("keepEditing")}
        confirmLabel={t("discard")}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onClose();
        }}
      />
    </>
  );
}
