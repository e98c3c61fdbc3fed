import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { DragHandle } from "~/components/map/DragHandle";
import { ViewportControls } from "~/components/map/ViewportControls";
import { LengthLabel } from "~/components/map/MapMarkers";
import { PIN_BOX_SIZE } from "~/components/map/mapPins";
import { MeasureLine } from "~/components/map/MeasureLine";
import { Pin } from "~/components/map/Pin";
import { PlanImage } from "~/components/map/PlanImage";
import type { DragHandlers } from "~/components/map/useViewportGesture";
import { VectorCanvas } from "~/components/map/VectorCanvas";
import { ZoomableView } from "~/components/map/ZoomableView";
import { IconButton } from "~/components/ui/IconButton";
import { playHaptic } from "~/hooks/haptics";
import type { PlanImageFile } from "~/lib/floor-plan/planImport";
import { isLineDrawn, isLineShort } from "~/lib/floor-plan/referenceLine";
import { getDistance } from "~/lib/geometry/math";
import type { Point } from "~/lib/geometry/types";
import { getMidpoint, type Line } from "~/lib/viewport/dimensionLines";
import { clampToRect } from "~/lib/viewport/rect";
import { toScreenRect } from "~/lib/viewport/transform";
import { useServices } from "~/services/ServicesContext";

import { CanvasHint } from "./CanvasHint";
import { Magnifier } from "./Magnifier";
import { useEditorViewport } from "./useEditorViewport";

const MAX_POINTS_PER_PIXEL = 4;
/** On a line that is shorter on screen, the label would cover the handles. */
const MIN_LABELLED_LENGTH = 190;

const HINT_ICONS = {
  drawHint: "gesture-swipe-horizontal",
  secondEndHint: "gesture-tap",
  shortLineHint: "arrow-expand-horizontal",
  adjustHint: "magnify-plus-outline",
} as const;

interface ScaleCanvasProps {
  image: PlanImageFile;
  /** In plan pixels. After a first tap, both ends are the same point. */
  line: Line | null;
  lengthM: number | undefined;
  onChange: (line: Line | null) => void;
}

/** A quarter of the way along, because the middle is where a plan prints the length to be typed. */
function getLabelPoint(line: Line): Point {
  return getMidpoint({ start: line.start, end: getMidpoint(line) });
}

function selectHint(image: PlanImageFile, line: Line | null): keyof typeof HINT_ICONS {
  if (line === null) return "drawHint";
  if (!isLineDrawn(line)) return "secondEndHint";
  return isLineShort(image, line) ? "shortLineHint" : "adjustHint";
}

export function ScaleCanvas({ image, line, lengthM, onChange }: ScaleCanvasProps): ReactElement {
  const { t } = useTranslation("plan");
  const uri = useServices().fileStorage.getUri(image.imagePath);
  const bounds = { x: 0, y: 0, width: image.widthPx, height: image.heightPx };
  const viewport = useEditorViewport(bounds, MAX_POINTS_PER_PIXEL);
  const [draggedEnd, setDraggedEnd] = useState<keyof Line | null>(null);
  const [isDrawing, setIsDrawing] = useState(false);
  const drawStartRef = useRef<Point>({ x: 0, y: 0 });

  function changeLine({ start, end }: Line): void {
    onChange({ start: clampToRect(start, bounds), end: clampToRect(end, bounds) });
  }

  function handleTap(point: Point): void {
    Keyboard.dismiss();
    if (line && isLineDrawn(line)) return;
    playHaptic("selection");
    changeLine({ start: line?.start ?? point, end: point });
  }

  const drawHandlers: DragHandlers = {
    onStart(point) {
      drawStartRef.current = point;
      setIsDrawing(true);
    },
    onMove: (point) => changeLine({ start: drawStartRef.current, end: point }),
    onEnd: () => setIsDrawing(false),
  };

  const magnifiedEnd = isDrawing ? "end" : draggedEnd;
  const hint = selectHint(image, line);
  const screenLength = line ? getDistance(line.start, line.end) * viewport.transform.scale : 0;

  return (
    <ZoomableView
      viewport={viewport}
      accessibilityLabel={t("scale.canvasLabel")}
      onTap={handleTap}
      drag={line === null || isDrawing ? drawHandlers : undefined}
      images={
        <PlanImage isFullResolution uri={uri} rect={toScreenRect(viewport.fitTransform, bounds)} />
      }
      vectors={
        <VectorCanvas viewport={viewport}>
          {(transform) =>
            screenLength > 0 && line && <MeasureLine line={line} transform={transform} />
          }
        </VectorCanvas>
      }
    >
      {line && lengthM !== undefined && screenLength >= MIN_LABELLED_LENGTH && (
        <Pin viewport={viewport} point={getLabelPoint(line)} size={PIN_BOX_SIZE}>
          <LengthLabel meters={lengthM} />
        </Pin>
      )}
      {line &&
        viewport.hasOverlays &&
        (["start", "end"] as const).map((end) => (
          <DragHandle
            key={end}
            testID={`reference-line-${end}`}
            viewport={viewport}
            point={line[end]}
            accessibilityLabel={t(`scale.${end}`)}
            onMove={(point) => {
              setDraggedEnd(end);
              changeLine({ ...line, [end]: point });
            }}
            onEnd={() => setDraggedEnd(null)}
          />
        ))}
      {viewport.hasOverlays && magnifiedEnd === null && (
        <CanvasHint
          icon={HINT_ICONS[hint]}
          message={t(`scale.${hint}`)}
          isWarning={hint === "shortLineHint"}
        />
      )}
      {viewport.hasOverlays && (
        <ViewportControls viewport={viewport} hasScaleBar={false}>
          {line && (
            <IconButton
              icon="eraser"
              accessibilityLabel={t("scale.redraw")}
              onPress={() => onChange(null)}
            />
          )}
        </ViewportControls>
      )}
      <Magnifier
        viewport={viewport}
        uri={uri}
        imageSize={image}
        point={line && magnifiedEnd && line[magnifiedEnd]}
        otherPoint={line && line[magnifiedEnd === "start" ? "end" : "start"]}
      />
    </ZoomableView>
  );
}
