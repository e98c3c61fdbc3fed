import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, TouchableCard } from "~/components/ui/Card";
import { Icon } from "~/components/ui/Icon";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Slider } from "~/components/ui/Slider";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { Text } from "~/components/ui/Text";
import { PALETTE_IDS } from "~/lib/database/records";
import { getGradientStops, getHueStops } from "~/lib/heatmap/palettes";

import type { ColorControlProps } from "./ColorBar";
import { PaletteGradient } from "./PaletteGradient";

const HUE_STEP_DEG = 5;

/** The palettes, the hue of the custom one, and the invert switch. */
export function PalettePicker({
  colorSettings,
  onPreview,
  onSave,
}: ColorControlProps): ReactElement {
  const { t } = useTranslation("viewer");
  return (
    <View className="gap-3">
      <View role="radiogroup" aria-label={t("palette.label")} className="flex-row flex-wrap gap-2">
        {PALETTE_IDS.map((paletteId) => {
          const isChecked = paletteId === colorSettings.paletteId;
          return (
            <TouchableCard
              key={paletteId}
              role="radio"
              accessibilityLabel={t(`palette.name.${paletteId}`)}
              aria-checked={isChecked}
              isSelected={isChecked}
              onPress={() => onSave({ paletteId })}
              className="grow basis-[45%] gap-2 p-2.5"
            >
              <View className="h-6 overflow-hidden rounded-[7px]">
                <PaletteGradient stops={getGradientStops({ ...colorSettings, paletteId })} />
              </View>
              <View className="flex-row items-center gap-1">
                <Text variant="control" className="flex-1">
                  {t(`palette.name.${paletteId}`)}
                </Text>
                {isChecked && <Icon name="check-circle" size={16} color="primary" />}
              </View>
            </TouchableCard>
          );
        })}
      </View>
      {colorSettings.paletteId === "custom" && (
        <View>
          <SectionHeader title={t("palette.hue")} />
          <Slider
            values={[colorSettings.customHue]}
            accessibilityLabels={[t("palette.hue")]}
            min={0}
            max={360}
            step={HUE_STEP_DEG}
            formatValue={(hueDeg) => `${hueDeg}°`}
            hasValueLabels={false}
            onChange={([customHue]) => onPreview({ customHue })}
            onCommit={([customHue]) => onSave({ customHue })}
            track={<PaletteGradient stops={getHueStops()} />}
          />
        </View>
      )}
      <Card>
        <SwitchRow
          icon="swap-horizontal"
          title={t("palette.invert")}
          value={colorSettings.invert}
          onChange={(invert) => onSave({ invert })}
        />
      </Card>
    </View>
  );
}
