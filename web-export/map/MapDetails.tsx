import type { VNode } from "preact";

import type { LiveScanMap } from "~/hooks/map/useScanMap";
import type { AccessPoint } from "~/lib/database/records";
import type { PageDocument } from "~/lib/export/web-page/pageDocument";
import type { WeakArea } from "~/lib/heatmap/mapStatistics";
import { formatNumber } from "~/lib/units/format";

import { QualitySection, Verdict } from "../findings/coverage";
import { PhotoSection } from "../findings/photos";
import { SurveyNotes } from "../findings/SurveyNotes";
import { WeakAreaSection } from "../findings/weakAreas";
import { formatPageArea } from "../format";
import { t } from "../i18n";
import { Notice, Section, StatRow } from "../ui/blocks";
import { AccessPointSection } from "./accessPoints";

interface MapDetailsProps {
  pageDocument: PageDocument;
  map: LiveScanMap;
  onWeakAreaSelect: (weakArea: WeakArea) => void;
  onAccessPointSelect: (accessPoint: AccessPoint) => void;
  onPhotoSelect: (index: number | null) => void;
}

export function MapDetails(props: MapDetailsProps): VNode {
  const { pageDocument, map, onWeakAreaSelect, onAccessPointSelect, onPhotoSelect } = props;
  const { content } = pageDocument;
  const { statistics, description } = map;
  const { filter, colorSettings } = description;
  const hasFindings = statistics !== null && statistics.coverage !== null;

  return (
    <>
      {filter && (
        <Notice icon="filter-variant" message={t("filter.active", { name: filter.name })} />
      )}
      {statistics && <Verdict statistics={statistics} />}
      <SurveyNotes pageDocument={pageDocument} />
      {hasFindings && (
        <>
          <WeakAreaSection statistics={statistics} onSelect={onWeakAreaSelect} />
          <QualitySection statistics={statistics} colorSettings={colorSettings} />
        </>
      )}
      <AccessPointSection content={content} onSelect={onAccessPointSelect} />
      <PhotoSection photos={content.photos} onSelect={onPhotoSelect} />
      {hasFindings && (
        <Section icon="clipboard-text-outline" title={t("viewer:actions.heading")}>
          <StatRow
            stats={[
              {
                value: formatNumber(statistics.readingCount),
                label: t("viewer:stats.readings", { count: statistics.readingCount }),
              },
              {
                value: formatPageArea(statistics.surveyedAreaM2),
                label: t("viewer:stats.surveyed"),
              },
            ]}
          />
        </Section>
      )}
    </>
  );
}
