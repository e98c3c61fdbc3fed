import type { VNode } from "preact";

import type { Size } from "~/lib/geometry/types";
import { getSignalColor } from "~/lib/heatmap/palettes";
import type { MapInspection } from "~/lib/map/inspectMap";
import type { MapAccessPoint, MapDescription, MapReading } from "~/lib/map/mapDescription";
import { formatDbm } from "~/lib/units/format";
import { toScreenPoint, type ViewTransform } from "~/lib/viewport/transform";

import { formatSurveyTime } from "../format";
import { t } from "../i18n";
import { Button } from "../ui/buttons";
import { PointMarker, Popover, SignalReadout } from "../ui/overlays";
import type { MapSelection } from "./mapSelection";

interface ReadingReadoutProps {
  reading: MapReading;
  accessPoints: readonly MapAccessPoint[];
}

export function ReadingReadout({ reading, accessPoints }: ReadingReadoutProps): VNode {
  const measured = t("viewer:popover.measured", { time: formatSurveyTime(reading.t) });
  const accessPoint = accessPoints.find(({ id }) => id === reading.apId);
  const caption = accessPoint ? `${measured} · ${accessPoint.name}` : measured;
  return <SignalReadout title={formatDbm(reading.dbm)} dbm={reading.dbm} caption={caption} />;
}

function renderInspection(inspection: MapInspection, { accessPoints }: MapDescription): VNode {
  switch (inspection.kind) {
    case "measured":
      return <ReadingReadout reading={inspection.reading} accessPoints={accessPoints} />;
    case "estimated":
      return (
        <SignalReadout
          title={t("viewer:popover.approximate", { dbm: formatDbm(Math.round(inspection.dbm)) })}
          dbm={inspection.dbm}
          caption={t("viewer:popover.estimated")}
        />
      );
    case "noSignal":
      return (
        <SignalReadout
          title={t("viewer:noSignal.label")}
          dbm={null}
          caption={t("viewer:popover.noSignal")}
        />
      );
  }
}

interface SelectionPopoverProps {
  selection: MapSelection;
  description: MapDescription;
  transform: ViewTransform;
  stageSize: Size;
  /** Absent while the mouse only hovers, since it could not reach a button. */
  onFilterChange?: (apId: string | null) => void;
}

export function SelectionPopover(props: SelectionPopoverProps): VNode | null {
  const { selection, description, transform, stageSize, onFilterChange } = props;
  const position = toScreenPoint(transform, selection.position);
  if (selection.kind === "photo") return null;

  if (selection.kind === "accessPoint") {
    const { id, number, name } = selection.accessPoint;
    const isFilter = id === description.filter?.id;
    return (
      <Popover position={position} stageSize={stageSize} isInteractive={Boolean(onFilterChange)}>
        <p className="label">{t("viewer:popover.accessPoint", { number })}</p>
        <p className="heading">{name}</p>
        {onFilterChange && (
          <Button
            label={t(isFilter ? "viewer:popover.showAll" : "viewer:popover.showOnly")}
            onClick={() => onFilterChange(isFilter ? null : id)}
          />
        )}
      </Popover>
    );
  }

  const color =
    selection.kind === "measured"
      ? getSignalColor(selection.dbm, description.colorSettings)
      : undefined;
  return (
    <>
      <PointMarker position={position} color={color} />
      <Popover position={position} stageSize={stageSize}>
        {renderInspection(selection, description)}
      </Popover>
    </>
  );
}
