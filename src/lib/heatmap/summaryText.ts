/** The findings in words, shared by the viewer, the PDF report and the web page. */
import type { TFunction } from "i18next";

import type { Scan } from "~/lib/database/records";
import { getDistance } from "~/lib/geometry/math";
import {
  formatArea,
  formatDbm,
  formatLength,
  formatPercent,
  type UnitSystem,
} from "~/lib/units/format";

import type { MapStatistics, WeakArea } from "./mapStatistics";

export type CoverageGrade = "good" | "partial" | "poor";

const MIN_GOOD_COVERAGE = 0.9;
const MIN_PARTIAL_COVERAGE = 0.6;

export function getCoverageGrade(coverage: number): CoverageGrade {
  if (coverage >= MIN_GOOD_COVERAGE) return "good";
  return coverage >= MIN_PARTIAL_COVERAGE ? "partial" : "poor";
}

/** Returns the one-sentence verdict. */
export function getSummaryText(
  t: TFunction<"viewer">,
  statistics: MapStatistics,
  unitSystem: UnitSystem,
): string {
  const { coverage, surveyedAreaM2, targetDbm, weakAreas } = statistics;
  if (coverage === null) return t("summary.empty");
  const values = {
    verdict: t(`summary.verdict.${getCoverageGrade(coverage)}`),
    percent: formatPercent(coverage),
    area: formatArea(surveyedAreaM2, unitSystem),
    target: formatDbm(targetDbm),
  };
  return weakAreas.length === 0
    ? t("summary.withoutWeakAreas", values)
    : t("summary.withWeakAreas", { ...values, count: weakAreas.length });
}

/** Returns the sentences that qualify the verdict wherever it is shown. */
export function getSummaryNotes(
  t: TFunction<"viewer">,
  scan: Pick<Scan, "mode" | "wasOffWifi">,
): string[] {
  const unmeasured = t(scan.mode === "terrain" ? "summary.unmeasuredGround" : "summary.unmeasured");
  return [unmeasured, ...(scan.wasOffWifi ? [t("summary.offWifi")] : [])];
}

interface WeakAreaTexts {
  title: string;
  /** The size and the worst value. */
  detail: string;
  wiredSuggestion: string;
  meshSuggestion: string;
}

function getWeakAreaDetail(
  t: TFunction<"viewer">,
  weakArea: WeakArea,
  unitSystem: UnitSystem,
): string {
  const area = formatArea(weakArea.areaM2, unitSystem);
  if (weakArea.worstDbm === null) return t("weakArea.noSignal", { area });
  const values = { area, worst: formatDbm(weakArea.worstDbm) };
  return t(weakArea.hasNoSignal ? "weakArea.partlyNoSignal" : "weakArea.detail", values);
}

export function getWeakAreaTexts(
  t: TFunction<"viewer">,
  weakArea: WeakArea,
  unitSystem: UnitSystem,
): WeakAreaTexts {
  const { number, wiredPosition, meshPosition } = weakArea;
  return {
    title: t("weakArea.title", { number }),
    detail: getWeakAreaDetail(t, weakArea, unitSystem),
    wiredSuggestion: t("weakArea.wired"),
    meshSuggestion: meshPosition
      ? t("weakArea.mesh", {
          distance: formatLength(
            Math.round(getDistance(wiredPosition, meshPosition) * 10) / 10,
            unitSystem,
          ),
        })
      : t("weakArea.noMesh"),
  };
}
