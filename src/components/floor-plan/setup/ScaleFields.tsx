import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { TextField } from "~/components/ui/TextField";
import type { ScaleForm } from "~/hooks/plan/useScaleForm";
import { useUnitSystem } from "~/hooks/useSettings";
import type { ScaleError } from "~/lib/floor-plan/referenceLine";
import { MAX_PLAN_EXTENT_M, MAX_REFERENCE_LENGTH_M } from "~/lib/limits";
import { formatLength } from "~/lib/units/format";
import { LENGTH_UNITS } from "~/lib/units/parseLength";

const MAX_TEXT_LENGTH = 32;
const UNIT_SEGMENTS = LENGTH_UNITS.map((unit) => ({ value: unit, label: unit }));

/** The number pads lack quotes and letters. Each of these shows digits first and has the rest. */
const KEYBOARD_TYPE = Platform.OS === "ios" ? "numbers-and-punctuation" : "visible-password";

interface ScaleFieldsProps {
  form: ScaleForm;
  error: ScaleError | undefined;
  hint: string | undefined;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

export function ScaleFields({
  form,
  error,
  hint,
  onChangeText,
  onBlur,
}: ScaleFieldsProps): ReactElement {
  const { t } = useTranslation("plan");
  const unitSystem = useUnitSystem();
  const limits = {
    maxLength: formatLength(MAX_REFERENCE_LENGTH_M, unitSystem),
    maxExtent: formatLength(MAX_PLAN_EXTENT_M, unitSystem),
  };

  return (
    <>
      <TextField
        label={t("scale.lengthLabel")}
        value={form.lengthText}
        placeholder={t("scale.example", { length: t(`scale.placeholder.${form.unit}`) })}
        error={error && t(`scale.error.${error}`, limits)}
        hint={hint}
        maxLength={MAX_TEXT_LENGTH}
        keyboardType={KEYBOARD_TYPE}
        returnKeyType="done"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        onChangeText={onChangeText}
        onBlur={onBlur}
      />
      <SegmentedControl
        keepsLetterCase
        accessibilityLabel={t("scale.unitLabel")}
        segments={UNIT_SEGMENTS}
        value={form.unit}
        onChange={form.selectUnit}
      />
    </>
  );
}
