import { format } from "date-fns/format";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DragHandle } from "~/components/map/DragHandle";
import { MAP_COLORS } from "~/components/map/mapColors";
import { AccessPointMarker, PhotoMarker } from "~/components/map/MapMarkers";
import { MapPopover } from "~/components/map/MapPopover";
import type { Viewport } from "~/components/map/useViewport";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import { useDeleteItem } from "~/hooks/survey/useDeleteItem";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import { createMoveEdit, type SurveyItemReference } from "~/lib/floor-plan/surveyEditFactories";
import type { Point } from "~/lib/geometry/types";
import { getSignalColor } from "~/lib/heatmap/palettes";
import type { MapDescription } from "~/lib/map/mapDescription";
import { formatDbm } from "~/lib/units/format";
import { clampToRect } from "~/lib/viewport/rect";

import type { SurveySheet } from "./SurveySheets";

interface ItemDetails {
  point: Point;
  title: string;
  caption: string;
  marker: ReactNode;
}

function renderDot(color: string): ReactElement {
  return (
    <View
      className="h-4 w-4 rounded-full border-2 border-white"
      style={{ backgroundColor: color }}
    />
  );
}

/** Returns null if the item has been deleted or the filter hides it. */
function useItemDetails(
  description: MapDescription,
  { table, id }: SurveyItemReference,
): ItemDetails | null {
  const { t } = useTranslation(["survey", "map"]);
  const hasId = (item: { id: string }): boolean => item.id === id;
  const caption = t("selection.dragToMove");

  const reading = table === "readings" && description.readings.find(hasId);
  if (reading) {
    const accessPoint = description.accessPoints.find((candidate) => candidate.id === reading.apId);
    return {
      point: reading,
      title: formatDbm(reading.dbm),
      caption: [format(reading.t, "HH:mm"), accessPoint?.name].filter(Boolean).join(" · "),
      marker: renderDot(getSignalColor(reading.dbm, description.colorSettings)),
    };
  }
  const accessPoint = description.accessPoints.find(hasId);
  if (accessPoint) {
    const marker = <AccessPointMarker number={accessPoint.number} isHighlighted />;
    return { point: accessPoint, title: accessPoint.name, caption, marker };
  }
  const photo = description.photos.find(hasId);
  if (photo) {
    const title = t("map:photo.title", { number: photo.number });
    return { point: photo, title, caption, marker: <PhotoMarker number={photo.number} /> };
  }
  const point = description.noSignalMarkers.find(hasId);
  if (!point) return null;
  return { point, title: t("selection.noWifi"), caption, marker: renderDot(MAP_COLORS.danger) };
}

interface SelectedItemProps {
  session: SurveySession;
  viewport: Viewport;
  item: SurveyItemReference;
  onOpenSheet: (sheet: SurveySheet) => void;
}

/** The drag handle and the popover of the selected reading, access point, photo or marker. */
export function SelectedItem({
  session,
  viewport,
  item,
  onOpenSheet,
}: SelectedItemProps): ReactElement | null {
  const { t } = useTranslation("survey");
  const { description } = session.map;
  const details = useItemDetails(description, item);
  const deleteItem = useDeleteItem(session);
  const [draggedPoint, setDraggedPoint] = useState<Point | null>(null);
  if (details === null) return null;

  async function moveItem(point: Point): Promise<void> {
    if (draggedPoint === null && point.x === details?.point.x && point.y === details.point.y)
      return;
    const target = clampToRect(point, description.bounds);
    await session.editor.commitEdit((content) => createMoveEdit(content, item, target));
    setDraggedPoint(null);
  }

  const { point, title, caption, marker } = details;
  return (
    <>
      <DragHandle
        testID="selected-item"
        viewport={viewport}
        point={draggedPoint ?? point}
        accessibilityLabel={t("selection.move", { title })}
        onMove={(newPoint) => setDraggedPoint(clampToRect(newPoint, description.bounds))}
        onEnd={(newPoint) => void moveItem(newPoint)}
      >
        <View
          className="h-11 w-11 items-center justify-center rounded-full border-2 bg-white/50"
          style={{ borderColor: MAP_COLORS.accent }}
        >
          {marker}
        </View>
      </DragHandle>
      {draggedPoint === null && (
        <MapPopover viewport={viewport} point={point}>
          <View className="flex-row items-center gap-2">
            <View className="mr-1 shrink">
              <Text variant="heading" numberOfLines={1} className="text-[17px] leading-[22px]">
                {title}
              </Text>
              <Text variant="caption" numberOfLines={1}>
                {caption}
              </Text>
            </View>
            {item.table === "accessPoints" && (
              <IconButton
                icon="pencil-outline"
                accessibilityLabel={t("accessPoint.editTitle")}
                onPress={() => onOpenSheet({ kind: "accessPoint", id: item.id })}
              />
            )}
            {item.table === "photos" && (
              <IconButton
                icon="image-outline"
                accessibilityLabel={t("selection.viewPhoto")}
                onPress={() => onOpenSheet({ kind: "photo", id: item.id })}
              />
            )}
            <IconButton
              icon="trash-can-outline"
              accessibilityLabel={t(`delete.${item.table}`)}
              onPress={() => deleteItem(item)}
            />
          </View>
        </MapPopover>
      )}
    </>
  );
}
