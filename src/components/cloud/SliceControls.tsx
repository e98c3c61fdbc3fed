import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Chip } from "~/components/ui/Chip";
import { Slider } from "~/components/ui/Slider";
import { SwitchRow } from "~/components/ui/SwitchRow";
import { Text } from "~/components/ui/Text";
import { useUnitSystem } from "~/hooks/useSettings";
import { clamp } from "~/lib/geometry/math";
import { getBoxHeightRange } from "~/lib/point-cloud/modelView";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import type { HeightRange } from "~/lib/point-cloud/storeys";
import { formatLength } from "~/lib/units/format";

const STEP_M = 0.1;

interface SliceControlsProps {
  model: ScanModel;
  slice: HeightRange | null;
  onSliceChange: (slice: HeightRange | null) => void;
  isCutaway: boolean;
  onCutawayChange: (isCutaway: boolean) => void;
  onDone: () => void;
}

/** The slider counts steps from the bottom of the model. A handle at its end cuts nothing off. */
export function SliceControls({
  model,
  slice,
  onSliceChange,
  isCutaway,
  onCutawayChange,
  onDone,
}: SliceControlsProps): ReactElement {
  const { t } = useTranslation(["cloud", "common"]);
  const unitSystem = useUnitSystem();
  const bottomY = getBoxHeightRange(model.box).minY;
  const stepCount = Math.max(1, Math.round(model.box.height / STEP_M));
  const getStep = (y: number): number => clamp(Math.round((y - bottomY) / STEP_M), 0, stepCount);

  function handleChange([low, high]: readonly [number, number]): void {
    const minY = low <= 0 ? -Infinity : bottomY + low * STEP_M;
    const maxY = high >= stepCount ? Infinity : bottomY + high * STEP_M;
    onSliceChange(minY === -Infinity && maxY === Infinity ? null : { minY, maxY });
  }

  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text role="heading" variant="heading" className="flex-1">
          {t("slice.title")}
        </Text>
        {slice && <Chip label={t("slice.showAll")} onPress={() => onSliceChange(null)} />}
        <Button variant="secondary" size="compact" label={t("common:done")} onPress={onDone} />
      </View>
      <Slider
        values={[getStep(slice?.minY ?? -Infinity), getStep(slice?.maxY ?? Infinity)]}
        accessibilityLabels={[t("slice.low"), t("slice.high")]}
        min={0}
        max={stepCount}
        formatValue={(step) => formatLength(step * STEP_M, unitSystem)}
        onChange={handleChange}
        onCommit={handleChange}
      />
      {model.surface === null && (
        <View className="-mx-4">
          <SwitchRow
            title={t("slice.cutaway")}
            description={t("slice.cutawayHint")}
            value={isCutaway}
            onChange={onCutawayChange}
          />
        </View>
      )}
    </View>
  );
}
