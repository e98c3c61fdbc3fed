import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MAP_COLORS } from "~/components/map/mapColors";
import { MapPopover } from "~/components/map/MapPopover";
import { Pin } from "~/components/map/Pin";
import type { Viewport } from "~/components/map/useViewport";
import { Button } from "~/components/ui/Button";
import { QualityBadge } from "~/components/ui/QualityBadge";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import type { Point } from "~/lib/geometry/types";
import { getSignalColor } from "~/lib/heatmap/palettes";
import type { MapInspection } from "~/lib/map/inspectMap";
import type { MapAccessPoint, MapDescription } from "~/lib/map/mapDescription";
import { formatDbm } from "~/lib/units/format";

export type MapSelection =
  MapInspection | { kind: "accessPoint"; position: Point; accessPoint: MapAccessPoint };

interface SelectionPopoverProps {
  viewport: Viewport;
  selection: MapSelection;
  description: MapDescription;
  onFilterChange: (apId: string | null) => void;
  onClose: () => void;
}

interface InspectionSummaryProps {
  inspection: MapInspection;
  accessPoints: readonly MapAccessPoint[];
  onClose: () => void;
}

function InspectionSummary({
  inspection,
  accessPoints,
  onClose,
}: InspectionSummaryProps): ReactElement {
  const { t } = useTranslation(["viewer", "common"]);

  function getTexts(): [title: string, caption: string] {
    if (inspection.kind === "noSignal") return [t("noSignal.label"), t("popover.noSignal")];
    if (inspection.kind === "estimated") {
      return [
        t("popover.approximate", { dbm: formatDbm(Math.round(inspection.dbm)) }),
        t("popover.estimated"),
      ];
    }
    const { reading } = inspection;
    const measured = t("popover.measured", { time: format(new Date(reading.t), "HH:mm") });
    const accessPoint = accessPoints.find(({ id }) => id === reading.apId);
    return [formatDbm(reading.dbm), accessPoint ? `${measured} · ${accessPoint.name}` : measured];
  }

  const [title, caption] = getTexts();
  return (
    <Touchable
      accessibilityLabel={`${title}, ${caption}`}
      accessibilityHint={t("common:close")}
      onPress={onClose}
    >
      <View className="flex-row items-center gap-2">
        <Text variant="heading">{title}</Text>
        {inspection.kind !== "noSignal" && <QualityBadge dbm={Math.round(inspection.dbm)} />}
      </View>
      <Text variant="caption" numberOfLines={2}>
        {caption}
      </Text>
    </Touchable>
  );
}

/** A child of `MapView`: what is known about the tapped spot or access point. */
export function SelectionPopover({
  viewport,
  selection,
  description: { accessPoints, colorSettings, filter },
  onFilterChange,
  onClose,
}: SelectionPopoverProps): ReactElement {
  const { t } = useTranslation("viewer");

  if (selection.kind === "accessPoint") {
    const { id, number, name } = selection.accessPoint;
    const isFilter = id === filter?.id;
    return (
      <MapPopover viewport={viewport} point={selection.position}>
        <Text variant="label">{t("popover.accessPoint", { number })}</Text>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Button
          variant="secondary"
          size="compact"
          className="mt-2"
          label={t(isFilter ? "popover.showAll" : "popover.showOnly")}
          onPress={() => onFilterChange(isFilter ? null : id)}
        />
      </MapPopover>
    );
  }

  // A measured value gets a filled dot, and an estimate only a ring.
  const dotColor =
    selection.kind === "measured" ? getSignalColor(selection.dbm, colorSettings) : "transparent";
  return (
    <>
      <Pin viewport={viewport} point={selection.position}>
        <View className="rounded-full border-[1.5px]" style={{ borderColor: MAP_COLORS.ink }}>
          <View
            className="h-[18px] w-[18px] rounded-full border-[3px] border-white"
            style={{ backgroundColor: dotColor }}
          />
        </View>
      </Pin>
      <MapPopover viewport={viewport} point={selection.position}>
        <InspectionSummary inspection={selection} accessPoints={accessPoints} onClose={onClose} />
      </MapPopover>
    </>
  );
}
