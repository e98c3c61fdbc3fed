import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <View className="flex-row gap-3">
          <Button
            className="flex-1"
            variant="secondary"
            label={cancelLabel ?? t("cancel")}
            onPress={onClose}
          />
          <Button
            className="flex-1"
            variant={isDestructive ? "danger" : "primary"}
            label={confirmLabel}
            isBusy={isBusy}
            onPress={onConfirm}
          />
        </View>
      }
    >
      <Text className="text-secondary">{message}</Text>
    </Sheet>
  );
}
