/* eslint-disable react-hooks/refs -- A gesture builder stores its callbacks and does not call them during render. */
import { useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { getRectStyle, PlanImage } from "~/components/map/PlanImage";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import {
  CROP_EDGES,
  type CropEdge,
  type CropHandle,
  dragCropHandle,
  findCropHandle,
  trimCropEdge,
} from "~/lib/floor-plan/cropRegion";
import { rotateRegion, rotateSize } from "~/lib/floor-plan/imageRegion";
import type { PlanCrop, PlanImageFile } from "~/lib/floor-plan/planImport";
import type { Point, Rect, Size } from "~/lib/geometry/types";
import { formatPercent } from "~/lib/units/format";
import { getFitTransform, toScreenRect } from "~/lib/viewport/transform";
import type { ImageRegion } from "~/services/imageImporter";
import { useServices } from "~/services/ServicesContext";

import { CropFrame } from "./CropFrame";

/** Keeps the handles clear of the screen's edges, where the system's back gesture begins. */
const PADDING = { top: 14, right: 32, bottom: 24, left: 32 };
const HANDLE_REACH = 28;

interface CropCanvasProps {
  preview: PlanImageFile;
  crop: PlanCrop;
  onChange: (crop: PlanCrop) => void;
}

interface CropDrag {
  handle: CropHandle;
  startRegion: ImageRegion;
  startPoint: Point;
}

function fitImage(imageSize: Size, viewSize: Size): Rect {
  const bounds = { x: 0, y: 0, ...imageSize };
  return toScreenRect(getFitTransform(bounds, viewSize, PADDING), bounds);
}

export function CropCanvas({ preview, crop, onChange }: CropCanvasProps): ReactElement {
  const { t } = useTranslation("plan");
  const { fileStorage } = useServices();
  const [viewSize, handleLayout] = useLayoutSize();
  const dragRef = useRef<CropDrag | null>(null);

  const { quarterTurnCount } = crop;
  const region = rotateRegion(crop.region, quarterTurnCount);
  const imageRect = fitImage(
    rotateSize({ width: preview.widthPx, height: preview.heightPx }, quarterTurnCount),
    viewSize ?? { width: 0, height: 0 },
  );
  const { x, y, width, height } = imageRect;
  const unrotatedSize = rotateSize({ width, height }, quarterTurnCount);
  const cropRect = {
    x: x + region.x * width,
    y: y + region.y * height,
    width: region.width * width,
    height: region.height * height,
  };

  function toImageFraction(point: Point): Point {
    return { x: (point.x - x) / width, y: (point.y - y) / height };
  }

  function changeRegion(rotatedRegion: ImageRegion): void {
    onChange({ quarterTurnCount, region: rotateRegion(rotatedRegion, -quarterTurnCount) });
  }

  const gesture = Gesture.Pan()
    .withTestId("crop")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) => {
      const startPoint = toImageFraction(event);
      const handle = findCropHandle(region, startPoint, {
        x: HANDLE_REACH / width,
        y: HANDLE_REACH / height,
      });
      dragRef.current = handle && { handle, startPoint, startRegion: region };
    })
    .onUpdate((event) => {
      if (dragRef.current === null) return;
      const { handle, startPoint, startRegion } = dragRef.current;
      const point = toImageFraction(event);
      const offset = { x: point.x - startPoint.x, y: point.y - startPoint.y };
      changeRegion(dragCropHandle(startRegion, handle, offset));
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={t("crop.canvasLabel", {
          width: formatPercent(region.width),
          height: formatPercent(region.height),
        })}
        accessibilityActions={CROP_EDGES.map((edge) => ({
          name: edge,
          label: t(`crop.trim.${edge}`),
        }))}
        onAccessibilityAction={({ nativeEvent }) =>
          changeRegion(trimCropEdge(region, nativeEvent.actionName as CropEdge))
        }
        testID="crop-canvas"
        collapsable={false}
        className="flex-1 select-none"
        onLayout={handleLayout}
      >
        {viewSize && (
          <View className="pointer-events-none absolute inset-0">
            <View testID="crop-image" style={[getRectStyle(imageRect), styles.centered]}>
              <View
                style={[unrotatedSize, { transform: [{ rotate: `${quarterTurnCount * 90}deg` }] }]}
              >
                <PlanImage
                  uri={fileStorage.getUri(preview.imagePath)}
                  rect={{ x: 0, y: 0, ...unrotatedSize }}
                />
              </View>
            </View>
            <CropFrame imageRect={imageRect} cropRect={cropRect} />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: "center", justifyContent: "center" } });
