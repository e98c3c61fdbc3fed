import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import { useLocationAccess } from "~/hooks/signal/useLocationAccess";

/**
 * Asks for location access, or explains what its denial means. It shows once per mount, so a scan
 * screen mounts it once, above its layout branches.
 */
export function LocationNotice(): ReactElement {
  const { t } = useTranslation(["signal", "common"]);
  const { isDenied, isUndetermined, requestAccess, requestLabel } = useLocationAccess();
  const [isDismissed, setIsDismissed] = useState(false);
  const dismiss = (): void => setIsDismissed(true);

  const deniedFooter = (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        variant="secondary"
        label={requestLabel}
        onPress={() => void requestAccess().then(dismiss)}
      />
      <Button className="flex-1" label={t("common:ok")} onPress={dismiss} />
    </View>
  );
  // The sheet stays open during the system prompt, so that a refusal is explained in place.
  const askFooter = <Button label={t("common:continue")} onPress={() => void requestAccess()} />;

  return (
    <Sheet
      isOpen={!isDismissed && (isDenied || isUndetermined)}
      onClose={dismiss}
      title={t(isDenied ? "location.deniedTitle" : "location.askTitle")}
      footer={isDenied ? deniedFooter : askFooter}
    >
      <Text className="text-secondary">
        {t(isDenied ? "location.deniedMessage" : "location.askMessage")}
      </Text>
    </Sheet>
  );
}
