import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { MAP_COLORS } from "~/components/map/mapColors";
import { ViewportControls } from "~/components/map/ViewportControls";
import { MapImages } from "~/components/map/MapImages";

import { Pin } from "~/components/map/Pin";
import { PlanImage } from "~/components/map/PlanImage";
import { VectorCanvas } from "~/components/map/VectorCanvas";
import { ZoomableView } from "~/components/map/ZoomableView";
import { IconButton } from "~/components/ui/IconButton";
import { useScanMap } from "~/hooks/map/useScanMap";
import type { Alignment } from "~/hooks/plan/useAlignment";
import type { ScanContent, ScanDisplay } from "~/lib/database/records";
import type { PlanImageFile } from "~/lib/floor-plan/planImport";
import { buildTrailPath } from "~/lib/viewport/svgPaths";
import { toScreenPoint } from "~/lib/viewport/transform";
import { useServices } from "~/services/ServicesContext";

import { CanvasHint } from "./CanvasHint";
import { ScannedWalls } from "./ScannedWalls";
import type { EditorViewport } from "./useEditorViewport";

/** The heatmap is faint, because the path and the walls are what the user compares. */
const DISPLAY: Partial<ScanDisplay> = { visibleLayers: ["heatmap", "trail"], heatmapOpacity: 0.3 };

/** The plan is laid out once at this width and then only transformed, since a new layout reloads it. */
const PLAN_LAYOUT_WIDTH = 400;

const PIVOT_PATH = "M15 2v26M2 15h26";

export const TOOL_ICONS = { move: "cursor-move", rotate: "rotate-right", scale: "resize" } as const;

interface AlignCanvasProps {
  viewport: EditorViewport;
  content: ScanContent;
  image: PlanImageFile;
  alignment: Alignment;
}

/** Bolder than a map's trail, so that it cannot be mistaken for a line of the plan. */
function WalkedPath({ path }: { path: string }): ReactElement {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke={MAP_COLORS.paper} strokeWidth={6} />
      <Path d={path} stroke={MAP_COLORS.accent} strokeWidth={3.5} />
    </G>
  );
}

export function AlignCanvas({
  viewport,
  content,
  image,
  alignment,
}: AlignCanvasProps): ReactElement {
  const { t } = useTranslation("plan");
  const { fileStorage } = useServices();
  const contentWithoutPlan = useMemo(() => ({ ...content, floorPlan: null }), [content]);
  const { description } = useScanMap(contentWithoutPlan, { display: DISPLAY });

  const { placement, tool, pivot } = alignment;
  const { fitTransform } = viewport;
  const layoutScale = PLAN_LAYOUT_WIDTH / image.widthPx;
  const layoutSize = { width: PLAN_LAYOUT_WIDTH, height: image.heightPx * layoutScale };
  const origin = toScreenPoint(fitTransform, { x: placement.originX, y: placement.originY });
  const planTransform = [
    { translateX: origin.x },
    { translateY: origin.y },
    { rotate: `${placement.rotationDeg}deg` },
    { scale: (placement.metersPerPx * fitTransform.scale) / layoutScale },
  ];
  const hasPivot = tool !== "move";

  return (
    <ZoomableView
      viewport={viewport}
      accessibilityLabel={t("align.canvasLabel")}
      onTap={hasPivot ? alignment.setPivot : undefined}
      drag={{ onStart: alignment.startDrag, onMove: alignment.moveDrag, onEnd: () => undefined }}
      images={
        <>
          <View style={[styles.plan, layoutSize, { transform: planTransform }]}>
            <PlanImage
              isFullResolution
              uri={fileStorage.getUri(image.imagePath)}
              rect={{ x: 0, y: 0, ...layoutSize }}
            />
          </View>
          <MapImages description={description} transform={fitTransform} />
        </>
      }
      vectors={
        <VectorCanvas viewport={viewport}>
          {(transform, size) => (
            <>
              {content.scan.mode === "scan3d" && (
                <ScannedWalls content={content} transform={transform} size={size} />
              )}
              <WalkedPath path={buildTrailPath(description.trailSegments, transform, size)} />
            </>
          )}
        </VectorCanvas>
      }
    >
      {hasPivot && (
        <Pin viewport={viewport} point={pivot}>
          <Svg width={30} height={30}>
            <Path d={PIVOT_PATH} stroke={MAP_COLORS.paper} strokeWidth={6} strokeLinecap="square" />
            <Path d={PIVOT_PATH} stroke={MAP_COLORS.danger} strokeWidth={3} />
          </Svg>
        </Pin>
      )}
      {viewport.hasOverlays && (
        <CanvasHint icon={TOOL_ICONS[tool]} message={t(`align.hint.${tool}`)} />
      )}
      <ViewportControls viewport={viewport}>
        {alignment.hasChanges && (
          <IconButton icon="undo" accessibilityLabel={t("align.reset")} onPress={alignment.reset} />
        )}
      </ViewportControls>
    </ZoomableView>
  );
}

const styles = StyleSheet.create({ plan: { position: "absolute", transformOrigin: "top left" } });
