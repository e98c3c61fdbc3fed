import { useId, type ReactElement } from "react";
import { Circle, Defs, G, LinearGradient, Path, Stop } from "react-native-svg";

import { isSampleFresh } from "~/lib/signal/sampleFreshness";
import { buildTracePaths, getPlotPoint, type SignalPlot } from "~/lib/signal/signalPlot";
import type { LinkSample } from "~/services/signalSource";
import { useTheme } from "~/theme/ThemeProvider";

export const TRACE_DOT_RADIUS = 4;

interface SignalTraceProps {
  plot: SignalPlot;
  samples: readonly LinkSample[];
}

/** The signal's line, the area under it and a dot on the live sample. It goes inside an Svg. */
export function SignalTrace({ plot, samples }: SignalTraceProps): ReactElement | null {
  const { colors } = useTheme();
  const gradientId = useId();
  const latestSample = samples.at(-1);
  if (latestSample === undefined) return null;

  const { linePath, areaPath } = buildTracePaths(plot, samples);
  const { x, y } = getPlotPoint(plot, latestSample);
  return (
    <G>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.32} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={areaPath} fill={`url(#${gradientId})`} />
      <Path
        d={linePath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {isSampleFresh(latestSample, plot.nowMs) && (
        <Circle cx={x} cy={y} r={TRACE_DOT_RADIUS} fill={colors.primary} />
      )}
    </G>
  );
}
