import type { ScanContent } from "~/lib/database/records";

export const SURVEY_TABLES = ["accessPoints", "readings", "noSignalMarkers", "photos"] as const;
export type SurveyTable = (typeof SURVEY_TABLES)[number];

export type SurveyRecords = Pick<ScanContent, SurveyTable>;

/**
 * The affected records as they are before and after an edit. A record that is only in `after` is
 * added, and one that is only in `before` is deleted. Swapping the two undoes the edit.
 */
export interface SurveyEdit {
  before: Partial<SurveyRecords>;
  after: Partial<SurveyRecords>;
}

export function invertEdit({ before, after }: SurveyEdit): SurveyEdit {
  return { before: after, after: before };
}

function concatenateRecords(
  first: Partial<SurveyRecords>,
  second: Partial<SurveyRecords>,
): Partial<SurveyRecords> {
  return Object.fromEntries(
    SURVEY_TABLES.map((table) => [table, [...(first[table] ?? []), ...(second[table] ?? [])]]),
  );
}

/** Combines two edits that affect different records. */
export function mergeEdits(first: SurveyEdit, second: SurveyEdit): SurveyEdit {
  return {
    before: concatenateRecords(first.before, second.before),
    after: concatenateRecords(first.after, second.after),
  };
}

/** Returns `records` itself if nothing changes, so that results derived from it stay cached. */
function applyChange<Item extends { id: string }>(
  records: Item[],
  compare: (first: Item, second: Item) => number,
  before: Item[] = [],
  after: Item[] = [],
): Item[] {
  if (before.length === 0 && after.length === 0) return records;
  const beforeIds = new Set(before.map(({ id }) => id));
  const afterById = new Map(after.map((record) => [record.id, record]));
  const keptRecords =
    before.length === 0
      ? records
      : records
          .map((record) => (beforeIds.has(record.id) ? afterById.get(record.id) : record))
          .filter((record) => record !== undefined);

  const addedRecords = after.filter(({ id }) => !beforeIds.has(id));
  const result = keptRecords.concat(addedRecords);
  const lastKept = keptRecords.at(-1);
  const isInOrder = !lastKept || addedRecords.every((record) => compare(lastKept, record) <= 0);
  return isInOrder ? result : result.sort(compare);
}

function compareTimes(first: { t: string }, second: { t: string }): number {
  return Number(first.t > second.t) - Number(first.t < second.t);
}

function compareNumbers(first: { number: number }, second: { number: number }): number {
  return first.number - second.number;
}

/** Keeps timed records in time order and access points in number order, as the database lists them. */
export function applyEdit<Records extends SurveyRecords>(
  records: Records,
  { before, after }: SurveyEdit,
): Records {
  const { accessPoints, readings, noSignalMarkers, photos } = records;
  return {
    ...records,
    accessPoints: applyChange(
      accessPoints,
      compareNumbers,
      before.accessPoints,
      after.accessPoints,
    ),
    readings: applyChange(readings, compareTimes, before.readings, after.readings),
    noSignalMarkers: applyChange(
      noSignalMarkers,
      compareTimes,
      before.noSignalMarkers,
      after.noSignalMarkers,
    ),
    photos: applyChange(photos, compareTimes, before.photos, after.photos),
  };
}
