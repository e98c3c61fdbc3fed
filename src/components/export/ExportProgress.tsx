import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { ProgressBar } from "~/components/ui/ProgressBar";
import { Text } from "~/components/ui/Text";

interface ExportProgressProps {
  label: string;
  fraction: number;
  onCancel: () => void;
}

export function ExportProgress({ label, fraction, onCancel }: ExportProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <Text variant="strong" aria-live="polite">
          {label}
        </Text>
        <ProgressBar accessibilityLabel={label} progress={fraction} />
      </View>
      <Button variant="secondary" label={t("cancel")} onPress={onCancel} />
    </View>
  );
}
