import type { AccessPoint } from "~/lib/database/records";
import type { Point } from "~/lib/geometry/types";

import { reassignReadings } from "./accessPointAssignment";
import type { SurveyEdit, SurveyRecords, SurveyTable } from "./surveyEdit";

export interface SurveyItemReference {
  table: SurveyTable;
  id: string;
}

export function createAddEdit(records: Partial<SurveyRecords>): SurveyEdit {
  return { before: {}, after: records };
}

export function createMoveEdit(
  records: SurveyRecords,
  { table, id }: SurveyItemReference,
  { x, y }: Point,
): SurveyEdit {
  const movedRecords = records[table].filter((record) => record.id === id);
  return {
    before: { [table]: movedRecords },
    after: { [table]: movedRecords.map((record) => ({ ...record, x, y })) },
  };
}

/** Replaces the access point `id` with `replacements`, and reassigns the readings that this affects. */
function createAccessPointEdit(
  { accessPoints, readings }: SurveyRecords,
  id: string,
  replacements: AccessPoint[],
): SurveyEdit {
  const newAccessPoints = [...accessPoints.filter((other) => other.id !== id), ...replacements];
  const reassignedReadings = reassignReadings(readings, accessPoints, newAccessPoints);
  const reassignedIds = new Set(reassignedReadings.map((reading) => reading.id));
  return {
    before: {
      accessPoints: accessPoints.filter((other) => other.id === id),
      readings: readings.filter((reading) => reassignedIds.has(reading.id)),
    },
    after: { accessPoints: replacements, readings: reassignedReadings },
  };
}

/** Adds `accessPoint`, or replaces the one with its id. */
export function createSaveAccessPointEdit(
  records: SurveyRecords,
  accessPoint: AccessPoint,
): SurveyEdit {
  return createAccessPointEdit(records, accessPoint.id, [accessPoint]);
}

/** Deleting an access point keeps its readings. */
export function createDeleteEdit(
  records: SurveyRecords,
  { table, id }: SurveyItemReference,
): SurveyEdit {
  if (table === "accessPoints") return createAccessPointEdit(records, id, []);
  return { before: { [table]: records[table].filter((record) => record.id === id) }, after: {} };
}

export function getNextAccessPointNumber(accessPoints: readonly AccessPoint[]): number {
  return Math.max(0, ...accessPoints.map(({ number }) => number)) + 1;
}
