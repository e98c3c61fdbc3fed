import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "~/components/ui/Icon";
import { Touchable } from "~/components/ui/Touchable";

import { useWindowLayout } from "~/hooks/useWindowLayout";
import type { CaptureSession } from "~/lib/capture/captureSession";
import { clamp } from "~/lib/geometry/math";
import { mergeClasses } from "~/theme/mergeClasses";

import { LiveMap } from "./LiveMap";
import { PointCountCard } from "./PointCountCard";
import { SignalCard } from "./SignalCard";

/** The side of the map inset follows the shorter side of the window. */
const INSET_WINDOW_FRACTION = 0.36;
const MIN_INSET_SIDE = 112;
const MAX_INSET_SIDE = 280;

interface MapInsetProps {
  session: CaptureSession;
  isMapEnlarged: boolean;
  onToggleMap: () => void;
}

function MapInset({ session, isMapEnlarged, onToggleMap }: MapInsetProps): ReactElement {
  const { t } = useTranslation("capture");
  const { width, height } = useWindowLayout();
  const side = clamp(
    Math.min(width, height) * INSET_WINDOW_FRACTION,
    MIN_INSET_SIDE,
    MAX_INSET_SIDE,
  );
  return (
    <Touchable
      accessibilityLabel={t(isMapEnlarged ? "map.shrink" : "map.enlarge")}
      className={mergeClasses(
        "overflow-hidden rounded-md border border-border bg-surface/95",
        isMapEnlarged && "flex-1 self-stretch",
      )}
      style={isMapEnlarged ? undefined : { width: side, height: side }}
      onPress={onToggleMap}
    >
      <LiveMap session={session} isInset={!isMapEnlarged} />
      <View className={isMapEnlarged ? "absolute right-3 top-3" : "absolute right-2 top-2"}>
        <Icon
          name={isMapEnlarged ? "arrow-collapse" : "arrow-expand"}
          size={isMapEnlarged ? 20 : 13}
          color="textSecondary"
        />
      </View>
    </Touchable>
  );
}

interface CaptureInstrumentsProps extends MapInsetProps {
  /** False while the map has a pane of its own. */
  hasMapInset: boolean;
}

/** The dBm, and beside it what the mode is building: the map or the points. */
export function CaptureInstruments({
  hasMapInset,
  ...props
}: CaptureInstrumentsProps): ReactElement {
  const { width, height } = useWindowLayout();
  const isMapEnlarged = hasMapInset && props.isMapEnlarged;
  const isMapBelow = isMapEnlarged && height > width;
  return (
    <View
      pointerEvents="box-none"
      className={mergeClasses(
        "items-start justify-between gap-2.5",
        !isMapBelow && "flex-row",
        isMapEnlarged && "min-h-[112px] flex-1",
      )}
    >
      <SignalCard />
      {hasMapInset && <MapInset {...props} />}
      {props.session.newScan.mode !== "heatmap" && <PointCountCard session={props.session} />}
    </View>
  );
}
