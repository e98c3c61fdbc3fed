import { unparse } from "papaparse";

import type { Reading, ScanContent } from "~/lib/database/records";

import { getExportNotice, listExportedReadings, type ExportOptions } from "./exportOptions";
import type { Progress } from "./progress";

export const FREE_CSV_ROW_COUNT = 20;

const COLUMN_NAMES = ["time", "dbm", "ssid", "bssid", "x_m", "y_m", "z_m", "access_point"];
const BATCH_ROW_COUNT = 2000;

/** Excel reads a file as UTF-8 only after this mark. Numbers and pandas skip it. */
const BYTE_ORDER_MARK = "\uFEFF";

/** papaparse's own pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

type CsvRow = (string | number | null)[];

interface CsvOptions extends Pick<ExportOptions, "t" | "viewerT"> {
  isPro: boolean;
}

function roundToMillimeters(meters: number): number {
  return Math.round(meters * 1000) / 1000;
}

function formatRows(rows: CsvRow[]): string {
  return `${unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** The note about a filter or an example is a last column, because a line above the header would break the table. */
export async function buildCsv(
  content: ScanContent,
  options: CsvOptions,
  progress: Progress,
): Promise<string> {
  const { t, isPro } = options;
  const note = getExportNotice(options, content);
  const header = note === null ? COLUMN_NAMES : [...COLUMN_NAMES, "note"];
  const noteCells = note === null ? [] : [note];
  const unknownSsid = t("common:unknownNetwork");
  const nameByApId = new Map<string | null, string>(
    content.accessPoints.map(({ id, name }) => [id, name]),
  );

  function toRow(reading: Reading): CsvRow {
    return [
      reading.t,
      reading.dbm,
      reading.ssid ?? unknownSsid,
      reading.bssid,
      roundToMillimeters(reading.x),
      roundToMillimeters(reading.y),
      roundToMillimeters(reading.z),
      nameByApId.get(reading.apId) ?? null,
      ...noteCells,
    ];
  }

  const allReadings = listExportedReadings(content);
  const readings = isPro ? allReadings : allReadings.slice(0, FREE_CSV_ROW_COUNT);
  let csv = BYTE_ORDER_MARK + formatRows([header]);
  for (let start = 0; start < readings.length; start += BATCH_ROW_COUNT) {
    await progress.report(start / readings.length);
    csv += formatRows(readings.slice(start, start + BATCH_ROW_COUNT).map(toRow));
  }
  if (isPro) return csv;

  const notice = t("csv.notice", { rowCount: readings.length, count: allReadings.length });
  return csv + formatRows([header.map((_, index) => (index === 0 ? `# ${notice}` : null))]);
}
