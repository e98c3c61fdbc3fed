import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import { useTheme } from "~/theme/ThemeProvider";

/** Work that ends sooner would only make the sheet flash. */
const OPEN_DELAY_MS = 250;

/** Mount it while a file is decoded. Decoders report no progress, so it shows activity only. */
export function PreparingSheet({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation(["plan", "common"]);
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsOpen(true), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Sheet
      isOpen={isOpen}
      title={t("preparing.title")}
      onClose={onCancel}
      footer={<Button variant="secondary" label={t("common:cancel")} onPress={onCancel} />}
    >
      <View className="flex-row items-center gap-4 py-2">
        <ActivityIndicator size="large" color={colors.primary} aria-label={t("common:loading")} />
        <Text className="flex-1 text-secondary">{t("preparing.message")}</Text>
      </View>
    </Sheet>
  );
}
