/** What is drawn over a map or a model at a fixed size. Positions are in pixels. */
import { clsx } from "clsx";
import type { ComponentChildren, VNode } from "preact";

import { clamp } from "~/lib/geometry/math";
import type { Point, Size } from "~/lib/geometry/types";
import { getSignalQuality } from "~/lib/signal/signalQuality";
import { getMidpoint, type Line } from "~/lib/viewport/dimensionLines";
import { formatPoint } from "~/lib/viewport/svgPaths";

import { formatPageLength } from "../format";
import { t } from "../i18n";
import { Icon } from "./Icon";
import { useElementSize } from "./useElementSize";

const POPOVER_GAP = 20;
const EDGE_MARGIN = 8;

interface PinProps {
  position: Point;
  rotationDeg?: number;
  children: ComponentChildren;
}

export function Pin({ position: { x, y }, rotationDeg = 0, children }: PinProps): VNode {
  const transform = `translate(${x}px, ${y}px) translate(-50%, -50%) rotate(${rotationDeg}deg)`;
  return (
    <div className="pin" style={{ transform }}>
      {children}
    </div>
  );
}

export function LengthLabel({ meters }: { meters: number }): VNode {
  return <span className="length-label">{formatPageLength(meters)}</span>;
}

/** Without `color` it is only a ring, which marks an estimate. */
export function PointMarker({ position, color }: { position: Point; color?: string }): VNode {
  return (
    <Pin position={position}>
      <span className="point-marker" style={{ background: color }} />
    </Pin>
  );
}

export function PhotoMarker({ position, number }: { position: Point; number: number }): VNode {
  return (
    <Pin position={position}>
      <span className="photo-marker">
        <Icon name="camera" />
        {number}
      </span>
    </Pin>
  );
}

export function Ruler({ line, meters }: { line: Line; meters: number }): VNode {
  const pathData = `M${formatPoint(line.start)}L${formatPoint(line.end)}`;
  return (
    <div className="layer" role="status" aria-label={t("viewer:ruler")}>
      <svg className="layer">
        <path className="ruler-halo" d={pathData} />
        <path className="ruler-line" d={pathData} />
      </svg>
      <PointMarker position={line.start} color="var(--map-highlight)" />
      <PointMarker position={line.end} color="var(--map-highlight)" />
      <Pin position={getMidpoint(line)}>
        <LengthLabel meters={meters} />
      </Pin>
    </div>
  );
}

interface PopoverProps {
  position: Point;
  stageSize: Size;
  isInteractive?: boolean;
  children: ComponentChildren;
}

/** A card above `position`, or below it at the top edge. It hides once that leaves the stage. */
export function Popover({ position, stageSize, isInteractive, children }: PopoverProps): VNode {
  const [cardRef, { width, height }] = useElementSize();
  const { x, y } = position;
  const left = clamp(x - width / 2, EDGE_MARGIN, stageSize.width - width - EDGE_MARGIN);
  const topIfAbove = y - POPOVER_GAP - height;
  const top = topIfAbove >= EDGE_MARGIN ? topIfAbove : y + POPOVER_GAP;
  const isOnStage = x >= 0 && y >= 0 && x <= stageSize.width && y <= stageSize.height;
  return (
    <div
      ref={cardRef}
      role="tooltip"
      aria-live="polite"
      className={clsx("popover", { interactive: isInteractive })}
      style={{
        transform: `translate(${Math.round(left)}px, ${Math.round(top)}px)`,
        visibility: isOnStage && width > 1 ? "visible" : "hidden",
      }}
    >
      {children}
    </div>
  );
}

interface SignalReadoutProps {
  title: string;
  /** Null where there is no Wi-Fi. */
  dbm: number | null;
  caption: string;
}

export function SignalReadout({ title, dbm, caption }: SignalReadoutProps): VNode {
  const quality = dbm === null ? null : getSignalQuality(Math.round(dbm));
  return (
    <>
      <div className="row readout">
        <span className="heading">{title}</span>
        {quality && (
          <span className="label badge" data-quality={quality}>
            {t(`common:quality.${quality}`)}
          </span>
        )}
      </div>
      <span className="caption">{caption}</span>
    </>
  );
}
