import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useRecentSamples } from "~/hooks/signal/useRecentSamples";
import { summarizeSamples } from "~/lib/signal/sampleHistory";

import { SignalTrace, TRACE_DOT_RADIUS } from "./SignalTrace";

/** Keeps a steady signal's jitter from filling the whole height. */
const DBM_MARGIN = 5;

interface SignalSparklineProps {
  width?: number;
  height?: number;
}

/** The last minute of signal, scaled to its own range. It is decorative beside a dBm figure. */
export function SignalSparkline({ width = 130, height = 48 }: SignalSparklineProps): ReactElement {
  const { samples, nowMs } = useRecentSamples();
  const summary = summarizeSamples(samples);
  return (
    <View aria-hidden style={{ width, height }}>
      {summary && (
        <Svg width={width} height={height}>
          <SignalTrace
            samples={samples}
            plot={{
              left: 1,
              top: 0,
              right: width - TRACE_DOT_RADIUS,
              bottom: height,
              minDbm: summary.weakestDbm - DBM_MARGIN,
              maxDbm: summary.strongestDbm + DBM_MARGIN,
              nowMs,
            }}
          />
        </Svg>
      )}
    </View>
  );
}
