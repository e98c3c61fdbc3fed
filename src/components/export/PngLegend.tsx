import type { ReactElement } from "react";
import { View, type ViewStyle } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import { useExportOptions } from "~/hooks/export/useExportOptions";
import type { ColorSettings } from "~/lib/database/records";
import { describeColorBar, type ColorBarTick } from "~/lib/export/colorBar";
import { PNG_METRICS } from "~/lib/export/pngLayout";
import { formatLength } from "~/lib/units/format";
import { getScaleBarLength } from "~/lib/viewport/scaleBar";
import { COLORS } from "~/theme/colors";

import { ScaledText } from "./ScaledText";

/** In layout units. */
const BAR = { top: 16, width: 380, height: 12 };
const LABEL = { width: 120, size: 11 };
const MAX_SCALE_BAR_WIDTH = 140;

interface PngLegendProps {
  colorSettings: ColorSettings;
  /** Points per layout unit. */
  scale: number;
  /** Null omits the scale bar, as a perspective view must. */
  pointsPerMeter: number | null;
}

function getLabelAlignment(offset: number): { alignItems: ViewStyle["alignItems"]; shift: number } {
  if (offset === 0) return { alignItems: "flex-start", shift: 0 };
  return offset === 1 ? { alignItems: "flex-end", shift: 1 } : { alignItems: "center", shift: 0.5 };
}

export function PngLegend({ colorSettings, scale, pointsPerMeter }: PngLegendProps): ReactElement {
  const { t, unitSystem, targetDbm } = useExportOptions();
  const { stops, ticks, target } = describeColorBar(colorSettings, targetDbm);
  const scaleBar =
    pointsPerMeter === null
      ? null
      : getScaleBarLength(pointsPerMeter, MAX_SCALE_BAR_WIDTH * scale, unitSystem);

  function renderLabel({ label, offset }: ColorBarTick, top: number): ReactElement {
    const { alignItems, shift } = getLabelAlignment(offset);
    const left = offset * BAR.width - shift * LABEL.width;
    return (
      <View
        key={offset}
        style={{
          position: "absolute",
          top: top * scale,
          left: left * scale,
          width: LABEL.width * scale,
          alignItems,
        }}
      >
        <ScaledText size={LABEL.size * scale}>{label}</ScaledText>
      </View>
    );
  }

  return (
    <View
      className="flex-1 flex-row justify-between"
      style={{ marginHorizontal: PNG_METRICS.margin * scale }}
    >
      <View>
        <Svg width={BAR.width * scale} height={40 * scale} viewBox={`0 0 ${BAR.width} 40`}>
          <Defs>
            <LinearGradient id="signal" x1="0" y1="0" x2="1" y2="0">
              {stops.map(({ offset, color }) => (
                <Stop key={offset} offset={offset} stopColor={color} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect
            y={BAR.top}
            width={BAR.width}
            height={BAR.height}
            rx={BAR.height / 2}
            fill="url(#signal)"
          />
          {target && (
            <Rect
              x={target.offset * BAR.width - 1}
              y={BAR.top - 3}
              width={2}
              height={BAR.height + 6}
              fill={COLORS.light.text}
            />
          )}
        </Svg>
        {ticks.map((tick) => renderLabel(tick, BAR.top + BAR.height + 5))}
        {target && renderLabel({ ...target, label: `${t("legend.target")} ${target.label}` }, -3)}
      </View>
      {scaleBar && (
        <View className="items-end" style={{ paddingTop: (BAR.top + 4) * scale, gap: 5 * scale }}>
          <View
            style={{
              width: scaleBar.width,
              height: 8 * scale,
              borderColor: COLORS.light.text,
              borderWidth: 1.5 * scale,
              borderTopWidth: 0,
            }}
          />
          <ScaledText size={LABEL.size * scale}>
            {formatLength(scaleBar.meters, unitSystem)}
          </ScaledText>
        </View>
      )}
    </View>
  );
}
