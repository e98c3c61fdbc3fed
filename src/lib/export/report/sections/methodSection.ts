import { CELL_SIZE_M, REACH_M, SURVEYED_RADIUS_M } from "~/lib/heatmap/gridTiles";
import { formatDbm, formatLength } from "~/lib/units/format";

import type { Section } from "../paginate";
import type { ReportContext, ReportScan } from "../reportData";
import { createGridRows } from "../tableBlocks";
import { createSection, createSpacer, createTextBlock, stackBlocks } from "../textBlocks";

export function createMethodSection(context: ReportContext, scans: readonly ReportScan[]): Section {
  const { t, body, unitSystem, targetDbm } = context;
  const modes = scans.map(({ content }) => content.scan.mode);
  const topics = [
    "measurement",
    ...(modes.includes("floorplan") ? (["planPosition"] as const) : []),
    ...(modes.some((mode) => mode !== "floorplan") ? (["trackedPosition"] as const) : []),
    "interpolation",
    "coverage",
    "omissions",
    "variation",
  ] as const;
  const values = {
    cell: formatLength(CELL_SIZE_M, unitSystem),
    radius: formatLength(REACH_M, unitSystem),
    surveyedRadius: formatLength(SURVEYED_RADIUS_M, unitSystem),
    target: formatDbm(targetDbm),
  };
  const rows = createGridRows(body.width, 2, topics, (topic, width) =>
    stackBlocks([
      createTextBlock(t(`report.method.${topic}.title`), "strong", width),
      createSpacer(2),
      createTextBlock(t(`report.method.${topic}.text`, values), "body", width),
    ]),
  );
  return createSection(context, { title: t("report.method.title"), rows: [stackBlocks(rows)] });
}
