import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Chip } from "~/components/ui/Chip";
import { Sheet } from "~/components/ui/Sheet";
import { Slider } from "~/components/ui/Slider";
import { Text } from "~/components/ui/Text";
import { useSettings, useUpdateSettings } from "~/hooks/useSettings";
import { formatDbm, formatNumber } from "~/lib/units/format";

const MIN_TARGET_DBM = -85;
const MAX_TARGET_DBM = -50;
const PRESETS_DBM = [-80, -70, -67, -60] as const;

export function CoverageTargetSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const [draftDbm, setDraftDbm] = useState<number | null>(null);
  const targetDbm = draftDbm ?? settings.targetDbm;

  function saveTarget(newTargetDbm: number): void {
    setDraftDbm(newTargetDbm);
    updateSettings({ targetDbm: newTargetDbm });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={t("sections.surveys")}
      title={t("target.title")}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <Text className="text-secondary">{t("target.message")}</Text>
      <Text variant="title" className="text-center text-[40px] leading-[48px]">
        {formatDbm(targetDbm)}
      </Text>
      <Slider
        values={[targetDbm]}
        accessibilityLabels={[t("target.title")]}
        min={MIN_TARGET_DBM}
        max={MAX_TARGET_DBM}
        formatValue={formatDbm}
        hasValueLabels={false}
        onChange={([value]) => setDraftDbm(value)}
        onCommit={([value]) => saveTarget(value)}
      />
      <View className="flex-row flex-wrap justify-center gap-x-2">
        {PRESETS_DBM.map((presetDbm) => (
          <Chip
            key={presetDbm}
            label={`${t(`target.presets.${presetDbm}`)} · ${formatNumber(presetDbm)}`}
            isSelected={presetDbm === targetDbm}
            onPress={() => saveTarget(presetDbm)}
          />
        ))}
      </View>
    </Sheet>
  );
}
