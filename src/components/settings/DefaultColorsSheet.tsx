import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import { ColorBar } from "~/components/viewer/ColorBar";
import { PalettePicker } from "~/components/viewer/PalettePicker";
import { useSettings, useUpdateSettings } from "~/hooks/useSettings";
import type { ColorSettings } from "~/lib/database/records";
import { DEFAULT_COLOR_SETTINGS } from "~/lib/settings/settings";

export function DefaultColorsSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const { defaultColorSettings } = useSettings();
  const updateSettings = useUpdateSettings();
  const [draft, setDraft] = useState<ColorSettings | null>(null);
  const colorSettings = draft ?? defaultColorSettings;

  function previewColors(changes: Partial<ColorSettings>): void {
    setDraft({ ...colorSettings, ...changes });
  }

  function saveColors(changes: Partial<ColorSettings>): void {
    previewColors(changes);
    updateSettings({ defaultColorSettings: { ...colorSettings, ...changes } });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={t("sections.surveys")}
      title={t("palette.title")}
      footer={
        <View className="flex-row gap-3">
          <Button
            className="flex-1"
            variant="secondary"
            label={t("palette.reset")}
            onPress={() => saveColors(DEFAULT_COLOR_SETTINGS)}
          />
          <Button className="flex-1" label={t("common:done")} onPress={onClose} />
        </View>
      }
    >
      <Text className="text-secondary">{t("palette.message")}</Text>
      <ColorBar colorSettings={colorSettings} onPreview={previewColors} onSave={saveColors} />
      <PalettePicker colorSettings={colorSettings} onPreview={previewColors} onSave={saveColors} />
    </Sheet>
  );
}
