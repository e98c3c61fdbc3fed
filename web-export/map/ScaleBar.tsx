import type { VNode } from "preact";

import { getScaleBarLength } from "~/lib/viewport/scaleBar";

import { formatPageLength } from "../format";
import { t } from "../i18n";
import { openedDocument } from "../pageFile";

const MAX_WIDTH = 90;

export function ScaleBar({ pixelsPerMeter }: { pixelsPerMeter: number }): VNode {
  const { meters, width } = getScaleBarLength(pixelsPerMeter, MAX_WIDTH, openedDocument.unitSystem);
  const length = formatPageLength(meters);
  return (
    <div className="scale-bar" role="img" aria-label={t("map:scaleBar", { length })}>
      {length}
      <span style={{ width }} />
    </div>
  );
}
