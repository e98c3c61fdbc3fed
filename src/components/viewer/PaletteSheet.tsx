import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Sheet } from "~/components/ui/Sheet";
import { Slider } from "~/components/ui/Slider";
import { Text } from "~/components/ui/Text";
import type { ScanDisplayControls } from "~/hooks/map/useScanDisplay";
import { useSettings } from "~/hooks/useSettings";
import { DEFAULT_HEATMAP_OPACITY } from "~/lib/scans/createScan";
import { formatPercent } from "~/lib/units/format";

import { PalettePicker } from "./PalettePicker";

const MIN_OPACITY_PERCENT = 20;
const OPACITY_STEP_PERCENT = 5;

interface PaletteSheetProps {
  isOpen: boolean;
  onClose: () => void;
  controls: ScanDisplayControls;
  hasOpacity: boolean;
  hasPlan: boolean;
}

export function PaletteSheet({
  isOpen,
  onClose,
  controls,
  hasOpacity,
  hasPlan,
}: PaletteSheetProps): ReactElement {
  const { t } = useTranslation("viewer");
  const { defaultColorSettings } = useSettings();
  const { display, previewDisplay, saveDisplay } = controls;

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("palette.title")}>
      <PalettePicker colorSettings={display} onPreview={previewDisplay} onSave={saveDisplay} />
      {hasOpacity && (
        <View className="pt-1">
          <SectionHeader
            title={t("palette.opacity")}
            detail={formatPercent(display.heatmapOpacity)}
          />
          <Slider
            values={[Math.round(display.heatmapOpacity * 100)]}
            accessibilityLabels={[t("palette.opacity")]}
            min={MIN_OPACITY_PERCENT}
            max={100}
            step={OPACITY_STEP_PERCENT}
            formatValue={(percent) => formatPercent(percent / 100)}
            hasValueLabels={false}
            onChange={([percent]) => previewDisplay({ heatmapOpacity: percent / 100 })}
            onCommit={([percent]) => saveDisplay({ heatmapOpacity: percent / 100 })}
          />
          {hasPlan && <Text variant="caption">{t("palette.opacityHint")}</Text>}
        </View>
      )}
      <Button
        variant="secondary"
        size="compact"
        icon="restore"
        label={t("palette.reset")}
        onPress={() =>
          saveDisplay({ ...defaultColorSettings, heatmapOpacity: DEFAULT_HEATMAP_OPACITY })
        }
      />
    </Sheet>
  );
}
