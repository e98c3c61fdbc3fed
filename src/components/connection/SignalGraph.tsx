import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import Svg, { Circle, G, Line, Text as SvgText } from "react-native-svg";

import { SignalTrace } from "~/components/link-setup/SignalTrace";
import type { Size } from "~/lib/geometry/types";
import { findRoamingSamples } from "~/lib/signal/sampleHistory";
import { getPlotPoint, getPlotY, type SignalPlot } from "~/lib/signal/signalPlot";
import { formatNumber } from "~/lib/units/format";
import type { LinkSample } from "~/services/signalSource";
import { FONT_FAMILIES } from "~/theme/fonts";
import { useTheme } from "~/theme/ThemeProvider";

const GRID_LINES_DBM = [-30, -50, -70, -90];
const MARGIN = { left: 40, top: 14, right: 14, bottom: 26 };

interface SignalGraphProps {
  size: Size;
  samples: readonly LinkSample[];
  nowMs: number;
}

/** The last minute, with gaps where the feed stopped and a mark at each change of access point. */
export function SignalGraph({ size, samples, nowMs }: SignalGraphProps): ReactElement {
  const { t } = useTranslation("connection");
  const { colors } = useTheme();
  const plot: SignalPlot = {
    left: MARGIN.left,
    top: MARGIN.top,
    right: size.width - MARGIN.right,
    bottom: size.height - MARGIN.bottom,
    minDbm: Math.min(...GRID_LINES_DBM, ...samples.map(({ rssi }) => rssi)),
    maxDbm: Math.max(...GRID_LINES_DBM, ...samples.map(({ rssi }) => rssi)),
    nowMs,
  };
  const labelProps = { fill: colors.textTertiary, fontFamily: FONT_FAMILIES.display, fontSize: 11 };

  return (
    <Svg width={size.width} height={size.height}>
      {GRID_LINES_DBM.map((dbm) => {
        const y = getPlotY(plot, dbm);
        return (
          <G key={dbm}>
            <Line x1={plot.left} y1={y} x2={plot.right} y2={y} stroke={colors.border} />
            <SvgText x={plot.left - 7} y={y + 4} textAnchor="end" {...labelProps}>
              {formatNumber(dbm)}
            </SvgText>
          </G>
        );
      })}
      <SvgText x={plot.left} y={size.height - 8} {...labelProps}>
        {t("graph.start")}
      </SvgText>
      <SvgText x={plot.right} y={size.height - 8} textAnchor="end" {...labelProps}>
        {t("graph.end")}
      </SvgText>
      <SignalTrace plot={plot} samples={samples} />
      {findRoamingSamples(samples).map((sample) => {
        const { x, y } = getPlotPoint(plot, sample);
        return (
          <G key={sample.ts} stroke={colors.warning}>
            <Line x1={x} y1={plot.top} x2={x} y2={plot.bottom} strokeDasharray="3 3" />
            <Circle cx={x} cy={y} r={4} fill={colors.surface} strokeWidth={2} />
          </G>
        );
      })}
    </Svg>
  );
}
