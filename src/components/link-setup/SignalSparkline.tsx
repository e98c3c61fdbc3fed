import type { ReactElement } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";

import { useRecentSamples } from "~/hooks/signal/useRecentSamples";
import { summarizeSamples } from "~/lib/signal/sampleHistory";

import { SignalTrace, TRACE_DOT_RADIUS } from "./SignalTrace";

/** Keeps a steady signal's jitter from filling the whole height. */
const DBM_MARGIN = 5;
const MIN_DURATION_MS = 3000;

interface SignalSparklineProps {
  width?: number;
  height?: number;
}

/** Up to a minute of signal, scaled to its own range and duration. It decorates a dBm figure. */
export function SignalSparkline({ width = 130, height = 48 }: SignalSparklineProps): ReactElement {
  const { samples, nowMs } = useRecentSamples();
  const summary = summarizeSamples(samples);
  const durationMs = Math.max(MIN_DURATION_MS, nowMs - (samples[0]?.ts ?? nowMs));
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
              durationMs,
            }}
          />
        </Svg>
      )}
    </View>
  );
}
