import { clamp } from "~/lib/geometry/math";
import { getSignalColor } from "~/lib/heatmap/palettes";
import {
  MIN_DBM_BY_QUALITY,
  SIGNAL_QUALITIES,
  type SignalQuality,
} from "~/lib/signal/signalQuality";
import { TYPICAL_DBM_BY_QUALITY } from "~/lib/signal/typicalDbm";
import { formatArea, formatDbm, formatNumber, formatPercent } from "~/lib/units/format";
import { COLORS } from "~/theme/colors";

import { listExportedReadings } from "../../exportOptions";
import { markup } from "../../markup";
import { renderSwatch } from "../legendBlocks";
import type { Section } from "../paginate";
import type { ReportContext, ReportMap } from "../reportData";
import { createTable } from "../tableBlocks";
import { createSection, stackBlocks } from "../textBlocks";

const SHARE_BAR_HEIGHT = 30;

const HISTOGRAM = { minDbm: -100, maxDbm: -20, barHeight: 104, top: 16, axisHeight: 18 };

function describeRange({ t }: ReportContext, quality: SignalQuality): string {
  const minDbm = MIN_DBM_BY_QUALITY[quality];
  const strongerQuality = SIGNAL_QUALITIES[SIGNAL_QUALITIES.indexOf(quality) - 1];
  if (strongerQuality === undefined) return t("report.quality.atLeast", { min: formatDbm(minDbm) });
  const max = formatDbm(MIN_DBM_BY_QUALITY[strongerQuality]);
  if (minDbm === -Infinity) return t("report.quality.below", { max });
  return t("report.quality.between", { min: formatNumber(minDbm), max });
}

export function createQualitySection(context: ReportContext, map: ReportMap): Section {
  const { t, unitSystem, body } = context;
  const { areaM2ByQuality, noSignalAreaM2, surveyedAreaM2 } = map.statistics;
  const bands = SIGNAL_QUALITIES.map((quality) => ({
    color: getSignalColor(TYPICAL_DBM_BY_QUALITY[quality], map.description.colorSettings),
    name: t(`common:quality.${quality}`) as string,
    range: describeRange(context, quality),
    meaning: t(`common:qualityMeaning.${quality}`) as string,
    areaM2: areaM2ByQuality[quality],
  }));
  if (noSignalAreaM2 > 0) {
    bands.push({
      color: COLORS.light.borderStrong,
      name: t("legend.noSignal"),
      range: t("report.noValue"),
      meaning: t("report.quality.noSignalMeaning"),
      areaM2: noSignalAreaM2,
    });
  }

  const segments = bands.map(
    ({ color, areaM2 }) =>
      areaM2 > 0 && markup`<span style="flex:${areaM2 * 100};background:${color}"></span>`,
  );
  const shareBar = {
    markup: markup`<div class="share-bar">${segments}</div>`,
    height: SHARE_BAR_HEIGHT,
  };
  const table = createTable(
    body.width,
    [
      { title: "", weight: 2 },
      { title: t("report.quality.band"), weight: 18, textStyle: "strong" },
      { title: t("report.quality.range"), weight: 26 },
      { title: t("report.quality.meaning"), weight: 28 },
      { title: t("report.quality.area"), weight: 16, isNumeric: true },
      { title: t("report.quality.share"), weight: 10, isNumeric: true, textStyle: "strong" },
    ],
    bands.map(({ color, name, range, meaning, areaM2 }) => [
      renderSwatch(color),
      name,
      range,
      meaning,
      formatArea(areaM2, unitSystem),
      formatPercent(areaM2 / surveyedAreaM2),
    ]),
  );
  return createSection(context, {
    title: t("report.quality.title"),
    rows: [stackBlocks([shareBar, table.tableHeader, ...table.rows])],
  });
}

export function createHistogramSection(context: ReportContext, map: ReportMap): Section {
  const { t, body, targetDbm } = context;
  const { minDbm, maxDbm, barHeight, top, axisHeight } = HISTOGRAM;
  const countByDbm = new Map<number, number>();
  for (const reading of listExportedReadings(map.content)) {
    const dbm = clamp(reading.dbm, minDbm, maxDbm);
    countByDbm.set(dbm, (countByDbm.get(dbm) ?? 0) + 1);
  }

  const maxCount = Math.max(...countByDbm.values());
  const sideMargin = 16;
  const barPitch = (body.width - 2 * sideMargin) / (maxDbm - minDbm);
  const getX = (dbm: number): number => sideMargin + (dbm - minDbm) * barPitch;
  const baseline = top + barHeight;
  const bars = [...countByDbm].map(([dbm, count]) => {
    const height = Math.max(1, (count / maxCount) * barHeight);
    return markup`<rect x="${getX(dbm) - barPitch / 2 + 1}" y="${baseline - height}" width="${barPitch - 2}" height="${height}" rx="1.5" fill="${getSignalColor(dbm, map.description.colorSettings)}"/>`;
  });
  const tickLabels = Array.from({ length: (maxDbm - minDbm) / 10 + 1 }, (_, index) => {
    const dbm = minDbm + index * 10;
    return markup`<text x="${getX(dbm)}" y="${baseline + 15}">${formatNumber(dbm)}</text>`;
  });
  const targetX = getX(targetDbm) - barPitch / 2;
  const height = baseline + axisHeight;
  const chart = markup`<svg class="histogram" width="${body.width}" height="${height}"><path class="axis" d="M0 ${baseline}H${body.width}M0 ${top}H${body.width}"/><text class="count" y="${top - 5}">${t("common:readingCount", { count: maxCount })}</text>${bars}${tickLabels}<path class="target" d="M${targetX} ${top - 2}V${baseline}"/><text class="target-label" x="${targetX}" y="${top - 5}">${t("legend.target")} ${formatDbm(targetDbm)}</text></svg>`;
  return createSection(context, {
    title: t("report.histogram.title"),
    rows: [{ markup: chart, height }],
  });
}
