import type { VNode } from "preact";

import { clamp } from "~/lib/geometry/math";
import { getBoxHeightRange, type ModelView } from "~/lib/point-cloud/modelView";
import type { RoomBox } from "~/lib/point-cloud/roomBox";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

import { formatPageLength } from "../format";
import { t } from "../i18n";
import { openedDocument } from "../pageFile";
import { Section, StatRow } from "../ui/blocks";
import { RangeSlider } from "../ui/RangeSlider";

const SLICE_STEP_COUNT = 70;

export function DimensionStats({ box }: { box: RoomBox }): VNode {
  const isTerrain = openedDocument.content.scan.mode === "terrain";
  return (
    <StatRow
      stats={[
        { value: formatPageLength(box.length), label: t("cloud:stats.length") },
        { value: formatPageLength(box.width), label: t("cloud:stats.width") },
        {
          value: formatPageLength(box.height),
          label: t(isTerrain ? "cloud:stats.rise" : "cloud:stats.height"),
        },
      ]}
    />
  );
}

interface SliceSectionProps extends Pick<ModelView, "slice" | "isCutaway"> {
  model: ScanModel;
  onSliceChange: (slice: ModelView["slice"]) => void;
  onCutawayChange: (isCutaway: boolean) => void;
}

/** A handle at its end of the track leaves that side open, so that outliers stay visible. */
export function SliceSection(props: SliceSectionProps): VNode {
  const { model, slice, isCutaway, onSliceChange, onCutawayChange } = props;
  const bottomY = getBoxHeightRange(model.box).minY;
  const stepM = Math.max(model.box.height, 0.1) / SLICE_STEP_COUNT;
  const toStep = (y: number): number =>
    clamp(Math.round((y - bottomY) / stepM), 0, SLICE_STEP_COUNT);

  function changeSlice(lowStep: number, highStep: number): void {
    const minY = lowStep === 0 ? -Infinity : bottomY + lowStep * stepM;
    const maxY = highStep === SLICE_STEP_COUNT ? Infinity : bottomY + highStep * stepM;
    onSliceChange(Number.isFinite(minY) || Number.isFinite(maxY) ? { minY, maxY } : null);
  }

  return (
    <Section icon="layers-triple-outline" title={t("cloud:slice.title")}>
      <RangeSlider
        values={slice ? [toStep(slice.minY), toStep(slice.maxY)] : [0, SLICE_STEP_COUNT]}
        limits={[0, SLICE_STEP_COUNT]}
        labels={[t("cloud:slice.low"), t("cloud:slice.high")]}
        track="var(--border)"
        formatValue={(step) => formatPageLength(step * stepM)}
        onChange={([low, high]) => changeSlice(low, high)}
      />
      {model.surface === null && (
        <div className="card settings">
          <label className="row">
            <span>
              <strong>{t("cloud:slice.cutaway")}</strong>
              <span className="caption">{t("cloud:slice.cutawayHint")}</span>
            </span>
            <input
              type="checkbox"
              role="switch"
              checked={isCutaway}
              onChange={(event) => onCutawayChange(event.currentTarget.checked)}
            />
          </label>
        </div>
      )}
    </Section>
  );
}
