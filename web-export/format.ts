import { formatArea, formatLength } from "~/lib/units/format";

import { openedDocument } from "./pageFile";

const MS_PER_MINUTE = 60_000;
const timeFormat = new Intl.DateTimeFormat("en-GB", { timeStyle: "short", timeZone: "UTC" });

export function formatPageLength(meters: number): string {
  return formatLength(meters, openedDocument.unitSystem);
}

export function formatPageArea(squareMeters: number): string {
  return formatArea(squareMeters, openedDocument.unitSystem);
}

/** Formats `time` as the surveyor's clock showed it. */
export function formatSurveyTime(time: string): string {
  return timeFormat.format(Date.parse(time) + openedDocument.utcOffsetMinutes * MS_PER_MINUTE);
}
