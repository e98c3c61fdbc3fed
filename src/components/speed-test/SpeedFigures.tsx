import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StatRow } from "~/components/ui/StatRow";
import type { SpeedTestState } from "~/hooks/speed-test/useSpeedTest";
import type { SpeedMeasurement } from "~/lib/speed-test/runSpeedTest";
import { formatMbps } from "~/lib/speed-test/speedFigures";
import { formatNumber } from "~/lib/units/format";

const FIGURES = [
  { field: "downMbps", tone: "primary", formatValue: formatMbps },
  { field: "upMbps", tone: "success", formatValue: formatMbps },
  { field: "latencyMs", tone: undefined, formatValue: formatNumber },
] as const;

function getMeasurement(state: SpeedTestState): Partial<SpeedMeasurement> {
  if (state.status === "running") return state.progress;
  return state.status === "done" ? state.measurement : {};
}

export function SpeedFigures({ state }: { state: SpeedTestState }): ReactElement {
  const { t } = useTranslation("speedTest");
  const measurement = getMeasurement(state);
  return (
    <StatRow
      stats={FIGURES.map(({ field, tone, formatValue }) => {
        const value = measurement[field];
        return {
          label: t(`figure.${field}`),
          keepsLetterCase: true,
          ...(value === undefined ? { value: "–" } : { value: formatValue(value), tone }),
        };
      })}
    />
  );
}
