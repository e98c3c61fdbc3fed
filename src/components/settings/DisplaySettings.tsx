import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListGroup } from "~/components/ui/ListRow";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { Text } from "~/components/ui/Text";
import { useSettings, useUnitSystem, useUpdateSettings } from "~/hooks/useSettings";

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation("settings");
  const { appearance, isHapticsEnabled } = useSettings();
  const unitSystem = useUnitSystem();
  const updateSettings = useUpdateSettings();

  return (
    <ListGroup>
      <View className="gap-2 px-4 py-3">
        <Text variant="strong">{t("appearance.label")}</Text>
        <SegmentedControl
          accessibilityLabel={t("appearance.label")}
          segments={(["system", "light", "dark"] as const).map((value) => ({
            value,
            label: t(`appearance.${value}`),
          }))}
          value={appearance}
          onChange={(value) => updateSettings({ appearance: value })}
        />
      </View>
      <View className="gap-2 px-4 py-3">
        <Text variant="strong">{t("units.label")}</Text>
        <SegmentedControl
          accessibilityLabel={t("units.label")}
          segments={(["metric", "imperial"] as const).map((value) => ({
            value,
            label: t(`units.${value}`),
          }))}
          value={unitSystem}
          onChange={(value) => updateSettings({ unitSystem: value })}
        />
      </View>
      <SwitchRow
        icon="vibrate"
        title={t("haptics.title")}
        description={t("haptics.description")}
        value={isHapticsEnabled}
        onChange={(value) => updateSettings({ isHapticsEnabled: value })}
      />
    </ListGroup>
  );
}
