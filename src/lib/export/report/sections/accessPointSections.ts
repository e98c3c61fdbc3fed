import type { AccessPoint, Reading } from "~/lib/database/records";
import { getMedian } from "~/lib/statistics/getMedian";
import { formatDbm, formatNumber } from "~/lib/units/format";

import { getFilterAccessPoint, listExportedReadings } from "../../exportOptions";
import { groupItems } from "../../groupItems";
import { renderInlinePin } from "../../svg/mapSymbols";
import { createColorBar } from "../legendBlocks";
import { createMapFigure } from "../mapBlocks";
import { fitMapSize, getCloseUpRegion } from "../mapLayout";
import type { Block, Section } from "../paginate";
import type { AccessPointMap, ReportContext, ReportMap } from "../reportData";
import { createGridRows, createTable, type Cell } from "../tableBlocks";
import {
  createSection,
  createSpacer,
  createTextBlock,
  PIN_COLUMN_WIDTH,
  prefixWithPin,
  stackBlocks,
} from "../textBlocks";
import { omitAnnotations } from "./mapSections";

const MAX_LISTED_BSSID_COUNT = 4;

/** On a map longer than this, an access point's readings are too small to see without a close-up. */
const MAX_WHOLE_MAP_SIDE_M = 60;
const MIN_CLOSE_UP_SIDE_M = 30;

function formatNetworkId({ t }: ReportContext, { bssids, ssid }: AccessPoint): string {
  const lines = [...(ssid === null ? [] : [ssid]), ...bssids.slice(0, MAX_LISTED_BSSID_COUNT)];
  const count = bssids.length - MAX_LISTED_BSSID_COUNT;
  if (count > 0) lines.push(t("report.accessPoints.moreIds", { count }));
  return lines.join("\n") || t("report.noValue");
}

function formatFigures({ t }: ReportContext, readings: readonly Reading[] = []): string[] {
  const dbmValues = readings.map(({ dbm }) => dbm);
  const distinctValues = [...new Set(dbmValues)];
  const figures = [Math.min(...distinctValues), getMedian(dbmValues), Math.max(...distinctValues)];
  return [
    formatNumber(dbmValues.length),
    ...figures.map((dbm) => (dbmValues.length > 0 ? formatDbm(dbm) : t("report.noValue"))),
  ];
}

/** Lists the marked access points, then each BSSID of the readings that belong to none of them. */
function listTableRows(context: ReportContext, { content }: ReportMap): Cell[][] {
  const { t } = context;
  const filter = getFilterAccessPoint(content);
  const readings = listExportedReadings(content);
  const readingsByApId = groupItems(readings, ({ apId }) => apId);
  const unassignedReadings = readings.filter(({ apId }) => apId === null);
  const readingsByBssid = groupItems(unassignedReadings, ({ bssid }) => bssid);
  if (content.accessPoints.length === 0 && readingsByBssid.size === 1) readingsByBssid.delete(null);

  const markedRows = (filter ? [filter] : content.accessPoints).map((accessPoint) => [
    renderInlinePin("accessPoint", `${accessPoint.number}`),
    accessPoint.name,
    formatNetworkId(context, accessPoint),
    ...formatFigures(context, readingsByApId.get(accessPoint.id)),
  ]);
  const unmarkedRows = [...readingsByBssid].map(([bssid, bssidReadings]) => [
    "",
    t(bssid === null ? "report.accessPoints.unassigned" : "report.accessPoints.unmarked"),
    bssid ?? t("report.noValue"),
    ...formatFigures(context, bssidReadings),
  ]);
  return [...markedRows, ...unmarkedRows];
}

function createTableSection(context: ReportContext, rows: Cell[][]): Section {
  const { t, body } = context;
  const figureColumns = (["readings", "weakest", "median", "strongest"] as const).map((name) => ({
    title: t(`report.summary.${name}`),
    weight: 11,
    isNumeric: true,
  }));
  const table = createTable(
    body.width,
    [
      { title: "", weight: 3.5 },
      { title: t("report.accessPoints.name"), weight: 31, textStyle: "strong" },
      { title: t("report.accessPoints.networkId"), weight: 21.5, textStyle: "caption" },
      ...figureColumns,
    ],
    rows,
  );
  return createSection(context, {
    title: t("report.accessPoints.title"),
    intro: t("report.accessPoints.intro"),
    ...table,
  });
}

function createSmallMap(context: ReportContext, map: AccessPointMap, width: number): Block {
  const { accessPoint, readings, description } = map;
  const { bounds, raster } = description;
  const isWholeMap = Math.max(bounds.width, bounds.height) <= MAX_WHOLE_MAP_SIDE_M;
  const figure = createMapFigure(context, omitAnnotations(description), {
    size: isWholeMap
      ? fitMapSize(bounds, { width, height: 270 })
      : { width, height: Math.round(width * 0.64) },
    region: isWholeMap ? bounds : getCloseUpRegion([accessPoint, ...readings], MIN_CLOSE_UP_SIDE_M),
    discReadings: raster ? [] : readings,
    caption: context.t("common:readingCount", { count: readings.length }),
  });
  const name = createTextBlock(accessPoint.name, "strong", width - PIN_COLUMN_WIDTH);
  return stackBlocks([
    figure,
    createSpacer(7),
    prefixWithPin("accessPoint", `${accessPoint.number}`, name),
  ]);
}

function createMapsSection(context: ReportContext, map: ReportMap): Section {
  const { t, body } = context;
  const { accessPointMaps, description } = map;
  return createSection(context, {
    title: t("report.accessPoints.mapsTitle"),
    intro: t("report.accessPoints.mapsIntro"),
    tableHeader: createColorBar(context, description.colorSettings),
    rows: createGridRows(
      body.width,
      [1, 2, 4].includes(accessPointMaps.length) ? 2 : 3,
      accessPointMaps,
      (accessPointMap, width) => createSmallMap(context, accessPointMap, width),
    ),
  });
}

export function createAccessPointSections(context: ReportContext, map: ReportMap): Section[] {
  const rows = listTableRows(context, map);
  return [
    ...(rows.length > 0 ? [createTableSection(context, rows)] : []),
    ...(map.accessPointMaps.length > 0 ? [createMapsSection(context, map)] : []),
  ];
}
