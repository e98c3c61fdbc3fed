import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Path } from "react-native-svg";

import { MAP_COLORS } from "~/components/map/mapColors";
import { Pin } from "~/components/map/Pin";
import type { Viewport } from "~/components/map/useViewport";
import { VectorCanvas } from "~/components/map/VectorCanvas";
import { Text } from "~/components/ui/Text";
import type { Rect } from "~/lib/geometry/types";
import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { expandRect, getBoundingRect, listRectCorners } from "~/lib/map/rects";
import { toScreenPoint, type ViewTransform } from "~/lib/viewport/transform";

const VIEW_MARGIN_M = 1;
const PIN_BOX_SIZE = { width: 110, height: 80 };

const SUGGESTION_STYLES = {
  wired: { icon: "ethernet", color: MAP_COLORS.ink },
  mesh: { icon: "access-point-network", color: MAP_COLORS.accent },
} as const;

type SuggestionKind = keyof typeof SUGGESTION_STYLES;

interface WeakAreaOverlayProps {
  viewport: Viewport;
  weakArea: WeakArea;
}

/** Returns the region that shows the area and both of its suggestions. */
export function getWeakAreaViewBounds({ bounds, meshPosition }: WeakArea): Rect {
  const points = [...listRectCorners(bounds), ...(meshPosition ? [meshPosition] : [])];
  return expandRect(getBoundingRect(points)!, VIEW_MARGIN_M);
}

function buildOutlinePath(bounds: Rect, transform: ViewTransform): string {
  const corners = listRectCorners(bounds).map((corner) => toScreenPoint(transform, corner));
  return `M${corners.map(({ x, y }) => `${x} ${y}`).join("L")}Z`;
}

/** For the `vectors` of `MapView`. */
export function WeakAreaOutline({ viewport, weakArea }: WeakAreaOverlayProps): ReactElement {
  return (
    <VectorCanvas viewport={viewport}>
      {(transform) => {
        const line = {
          d: buildOutlinePath(weakArea.bounds, transform),
          fill: "none",
          strokeLinejoin: "round",
        } as const;
        return (
          <>
            <Path {...line} stroke={MAP_COLORS.paper} strokeWidth={4.5} />
            <Path {...line} stroke={MAP_COLORS.danger} strokeWidth={2} strokeDasharray="7 5" />
          </>
        );
      }}
    </VectorCanvas>
  );
}

export function SuggestionMarker({ kind }: { kind: SuggestionKind }): ReactElement {
  const { icon, color } = SUGGESTION_STYLES[kind];
  return (
    <View
      aria-hidden
      className="h-8 w-8 items-center justify-center rounded-[10px] border-2 border-white"
      style={{ backgroundColor: color }}
    >
      <MaterialCommunityIcons name={icon} size={18} color={MAP_COLORS.paper} />
    </View>
  );
}

/** A child of `MapView`. Each label lies on the side away from the other suggestion. */
export function WeakAreaPins({ viewport, weakArea }: WeakAreaOverlayProps): ReactElement {
  const { t } = useTranslation("viewer");
  const { wiredPosition, meshPosition } = weakArea;
  const isMeshAbove = meshPosition === null || meshPosition.y < wiredPosition.y;
  const suggestions = [
    { kind: "wired", position: wiredPosition, isLabelAbove: !isMeshAbove },
    { kind: "mesh", position: meshPosition, isLabelAbove: isMeshAbove },
  ] as const;

  return (
    <>
      {suggestions.map(
        ({ kind, position, isLabelAbove }) =>
          position && (
            <Pin key={kind} viewport={viewport} point={position} size={PIN_BOX_SIZE}>
              <SuggestionMarker kind={kind} />
              <View
                className="absolute rounded-[7px] px-1.5 py-0.5"
                style={[
                  { backgroundColor: SUGGESTION_STYLES[kind].color },
                  isLabelAbove ? { top: 2 } : { bottom: 2 },
                ]}
              >
                <Text
                  variant="label"
                  allowFontScaling={false}
                  numberOfLines={1}
                  className="text-white"
                >
                  {t(`weakArea.${kind}Label`)}
                </Text>
              </View>
            </Pin>
          ),
      )}
    </>
  );
}
