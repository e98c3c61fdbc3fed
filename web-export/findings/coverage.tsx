import type { VNode } from "preact";

import type { ColorSettings } from "~/lib/database/records";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { getSignalColor } from "~/lib/heatmap/palettes";
import { getCoverageGrade, getSummaryText } from "~/lib/heatmap/summaryText";
import { SIGNAL_QUALITIES } from "~/lib/signal/signalQuality";
import { TYPICAL_DBM_BY_QUALITY } from "~/lib/signal/typicalDbm";
import { formatDbm, formatNumber, formatPercent } from "~/lib/units/format";

import { formatPageArea } from "../format";
import { t, viewerT } from "../i18n";
import { openedDocument } from "../pageFile";
import { Section, StatRow } from "../ui/blocks";
import { Icon, type Tone } from "../ui/Icon";
import type { IconName } from "../ui/iconNames";

const NO_VALUE = "–";

const ICON_BY_GRADE = {
  good: { icon: "wifi-check", tone: "success" },
  partial: { icon: "wifi-strength-2-alert", tone: "warning" },
  poor: { icon: "wifi-strength-1-alert", tone: "danger" },
} as const;

interface HeadlineProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  caption?: string;
}

export function Headline({ icon, tone = "primary", title, caption }: HeadlineProps): VNode {
  return (
    <div className="row headline">
      <Icon name={icon} tone={tone} />
      <div className="grow">
        <strong>{title}</strong>
        <span className="caption">{caption}</span>
      </div>
    </div>
  );
}

/** Null statistics are still being computed. */
export function CoverageHeadline({ statistics }: { statistics: MapStatistics | null }): VNode {
  if (statistics === null) return <div className="skeleton headline" />;
  const { coverage, surveyedAreaM2 } = statistics;
  if (coverage === null)
    return <Headline icon="information-outline" title={t("viewer:headline.empty")} />;
  const grade = getCoverageGrade(coverage);
  return (
    <Headline
      {...ICON_BY_GRADE[grade]}
      title={t(`viewer:summary.verdict.${grade}`)}
      caption={t("viewer:headline.detail", {
        percent: formatPercent(coverage),
        area: formatPageArea(surveyedAreaM2),
      })}
    />
  );
}

export function CoverageStats({ statistics }: { statistics: MapStatistics | null }): VNode {
  const coverage = statistics?.coverage ?? null;
  const medianDbm = statistics?.medianDbm ?? null;
  const weakAreaCount = statistics?.weakAreas.length ?? 0;
  return (
    <StatRow
      stats={[
        {
          label: `≥ ${formatDbm(openedDocument.targetDbm)}`,
          value: coverage === null ? NO_VALUE : formatPercent(coverage),
          tone: "primary",
          keepsLetterCase: true,
        },
        {
          label: t("viewer:stats.median"),
          value: medianDbm === null ? NO_VALUE : formatNumber(medianDbm),
        },
        {
          label: t("viewer:stats.weakAreas", { count: weakAreaCount }),
          value: coverage === null ? NO_VALUE : formatNumber(weakAreaCount),
          tone: weakAreaCount > 0 ? "danger" : undefined,
        },
      ]}
    />
  );
}

export function Verdict({ statistics }: { statistics: MapStatistics }): VNode {
  return <p>{getSummaryText(viewerT, statistics, openedDocument.unitSystem)}</p>;
}

interface QualitySectionProps {
  statistics: MapStatistics;
  colorSettings: ColorSettings;
}

export function QualitySection({ statistics, colorSettings }: QualitySectionProps): VNode {
  const bands = SIGNAL_QUALITIES.map((quality) => ({
    name: t(`common:quality.${quality}`) as string,
    meaning: t(`common:qualityMeaning.${quality}`) as string,
    areaM2: statistics.areaM2ByQuality[quality],
    background: getSignalColor(TYPICAL_DBM_BY_QUALITY[quality], colorSettings),
  }))
    .concat({
      name: t("viewer:noSignal.label"),
      meaning: t("viewer:noSignal.meaning"),
      areaM2: statistics.noSignalAreaM2,
      background: "var(--border-strong)",
    })
    .filter(({ areaM2 }) => areaM2 > 0);

  return (
    <Section icon="chart-bar-stacked" title={t("viewer:qualityHeading")}>
      <div className="card stack padded">
        <div aria-hidden className="quality-bar">
          {bands.map(({ name, areaM2, background }) => (
            <span key={name} style={{ flexGrow: areaM2, background }} />
          ))}
        </div>
        {bands.map(({ name, meaning, areaM2, background }) => (
          <div key={name} className="row">
            <span className="quality-swatch" style={{ background }} />
            <div className="grow">
              <strong>{name}</strong>
              <span className="caption">{meaning}</span>
            </div>
            <div className="quality-share">
              <strong>{formatPercent(areaM2 / statistics.surveyedAreaM2)}</strong>
              <span className="caption">{formatPageArea(areaM2)}</span>
            </div>
          </div>
        ))}
      </div>
    </Section>
  );
}
