import { useState } from "react";

import { useUnitSystem } from "~/hooks/useSettings";
import type { ReferenceLine } from "~/lib/floor-plan/referenceLine";
import { METERS_PER_UNIT, parseLengthResult, type LengthUnit } from "~/lib/units/parseLength";
import type { Line } from "~/lib/viewport/dimensionLines";

export interface ScaleForm {
  line: Line | null;
  lengthText: string;
  /** A unit in `lengthText` takes precedence over the selected one. */
  unit: LengthUnit;
  hasChanges: boolean;
  setLine: (line: Line | null) => void;
  setLengthText: (text: string) => void;
  selectUnit: (unit: LengthUnit) => void;
}

/** Four decimals, without the thousands separators that would make the text ambiguous. */
function toLengthText(meters: number, unit: LengthUnit): string {
  return String(Number((meters / METERS_PER_UNIT[unit]).toFixed(4)));
}

export function useScaleForm(storedLine: ReferenceLine | null = null): ScaleForm {
  const defaultUnit = useUnitSystem() === "metric" ? "m" : "ft";
  const [initialValues] = useState({
    line: storedLine as Line | null,
    lengthText: storedLine ? toLengthText(storedLine.lengthM, defaultUnit) : "",
  });
  const [line, setLine] = useState(initialValues.line);
  const [lengthText, setLengthText] = useState(initialValues.lengthText);
  const [selectedUnit, setSelectedUnit] = useState<LengthUnit>(defaultUnit);

  const length = parseLengthResult(lengthText, selectedUnit);
  const unit = length.error === undefined ? length.unit : selectedUnit;

  function selectUnit(newUnit: LengthUnit): void {
    setSelectedUnit(newUnit);
    // A typed unit would override the new selection, so only its number is kept.
    const newLength = parseLengthResult(lengthText, newUnit);
    if (newLength.error === undefined && newLength.unit !== newUnit)
      setLengthText(toLengthText(newLength.meters, newLength.unit));
  }

  return {
    line,
    lengthText,
    unit,
    hasChanges:
      line !== initialValues.line ||
      lengthText !== initialValues.lengthText ||
      unit !== defaultUnit,
    setLine,
    setLengthText,
    selectUnit,
  };
}
