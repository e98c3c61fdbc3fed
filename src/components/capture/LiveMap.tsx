import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { ScaleBar } from "~/components/map/ScaleBar";
import { StaticMap } from "~/components/map/StaticMap";
import { GridBackground } from "~/components/ui/GridBackground";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { useScanMap } from "~/hooks/map/useScanMap";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import type { CaptureSession } from "~/lib/capture/captureSession";
import type { ScanContent } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";

import { PositionMarker } from "./PositionMarker";

const LIVE_DISPLAY = { heatmapOpacity: 1 };

interface LiveMapProps {
  session: CaptureSession;
  /** An inset has smaller markers and no scale bar. */
  isInset: boolean;
}

interface WalkedMapProps extends LiveMapProps {
  content: ScanContent;
  size: Size | null;
}

function WalkedMap({ session, isInset, content, size }: WalkedMapProps): ReactElement | null {
  const { description } = useScanMap(content, { display: LIVE_DISPLAY });

  // After a lost frame, the poses no longer belong on this map.
  const hasEnded = useStore(session.store, ({ status }) => status.kind === "ended");

  if (size === null) return null;
  return (
    <StaticMap
      description={description}
      size={size}
      padding={isInset ? 4 : 20}
      markerScale={isInset ? 0.65 : 1}
    >
      {(transform) => (
        <>
          {!hasEnded && <PositionMarker transform={transform} size={size} />}
          {!isInset && (
            <View className="absolute bottom-3 left-3">
              <ScaleBar pointsPerMeter={transform.scale} />
            </View>
          )}
        </>
      )}
    </StaticMap>
  );
}

/** The heatmap so far with the user's position and heading. It fills its parent. */
export function LiveMap({ session, isInset }: LiveMapProps): ReactElement {
  const { t } = useTranslation("capture");
  const content = useStore(session.store, (state) => state.content);
  const [size, handleLayout] = useLayoutSize();

  return (
    <View testID="live-map" className="absolute inset-0" onLayout={handleLayout}>
      <GridBackground />
      {content ? (
        <WalkedMap session={session} isInset={isInset} content={content} size={size} />
      ) : (
        <View className="flex-1 items-center justify-center gap-1.5 px-3">
          <Icon name="map-marker-path" size={isInset ? 26 : 44} color="primary" />
          <Text variant="caption" maxFontSizeMultiplier={1.1} className="text-center">
            {t("map.empty")}
          </Text>
        </View>
      )}
    </View>
  );
}
