import type { VNode } from "preact";
import { useMemo, useState } from "preact/hooks";

import type { ScanContent } from "~/lib/database/records";
import type { PageModel } from "~/lib/export/web-page/pageDocument";
import { listModelLayerIds } from "~/lib/point-cloud/listModelLayerIds";
import { measureStorey } from "~/lib/point-cloud/measureCloud";
import { splitByStorey, type HeightRange } from "~/lib/point-cloud/storeys";

import { DisplayControls } from "../display/DisplayControls";
import { useDisplay } from "../display/useDisplay";
import { CoverageHeadline, CoverageStats, Headline, Verdict } from "../findings/coverage";
import { PhotoDialog, PhotoSection } from "../findings/photos";
import { SurveyNotes } from "../findings/SurveyNotes";
import { formatPageLength } from "../format";
import { t } from "../i18n";
import { PageLayout } from "../layout/PageLayout";
import { openedDocument } from "../pageFile";
import { Notice, Section } from "../ui/blocks";
import { Chip } from "../ui/buttons";
import { DimensionStats, SliceSection } from "./modelSections";
import { ModelStage } from "./ModelStage";
import { useStoreyStatistics } from "./useStoreyStatistics";

function ModelNotices({ model }: { model: PageModel }): VNode {
  const { pointCount: shown, capturedPointCount: captured, damagedFileCount, surface } = model;
  return (
    <>
      {shown < captured && <Notice message={t("thinned", { shown, captured })} />}
      {damagedFileCount > 0 && (
        <Notice
          icon="alert-outline"
          tone="warning"
          message={t("cloud:damaged.message", { count: damagedFileCount })}
        />
      )}
      {surface && (
        <p className="caption">
          {t("cloud:stats.contours", { interval: formatPageLength(surface.contourIntervalM) })}
        </p>
      )}
    </>
  );
}

/** The page of a 3D scan or a terrain. */
export function ModelPage({ model, content }: { model: PageModel; content: ScanContent }): VNode {
  const { scan, photos } = content;
  const displayState = useDisplay(scan);
  const storeys = useMemo(() => splitByStorey(content), [content]);
  const storeyStatistics = useStoreyStatistics(storeys);
  const [slice, setSlice] = useState<HeightRange | null>(null);
  const [isCutaway, setIsCutaway] = useState(true);
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const hasStoreys = storeys.length > 1;
  const hasPoints = model.pointCount > 0;
  const storeyIndex = hasStoreys ? storeys.findIndex(({ storey }) => storey === slice) : 0;
  const selectedStorey = storeys.find(({ storey }) => storey === slice)?.storey ?? null;
  const storeyBox = useMemo(
    () => selectedStorey && measureStorey(model.points, model.box.headingRadians, selectedStorey),
    [model, selectedStorey],
  );

  const headline =
    storeyIndex >= 0 ? (
      <CoverageHeadline statistics={storeyStatistics[storeyIndex] ?? null} />
    ) : (
      <Headline
        icon="layers-triple-outline"
        title={t("cloud:storey.total", { total: storeys.length })}
        caption={t("cloud:storey.pick")}
      />
    );
  const summary = hasPoints && (
    <>
      <DimensionStats box={storeyBox ?? model.box} />
      <DisplayControls
        {...displayState}
        layerIds={listModelLayerIds(content)}
        modelLayerLabel={t(scan.mode === "terrain" ? "cloud:layer.terrain" : "cloud:layer.scan3d")}
      />
    </>
  );
  const details = (
    <>
      {hasPoints && <p className="caption">{t("modelHint")}</p>}
      <ModelNotices model={model} />
      {storeyStatistics.map((statistics, index) => (
        <Section
          key={index}
          icon="wifi-check"
          title={hasStoreys ? t("cloud:storey.name", { number: index + 1 }) : t("coverage")}
        >
          <CoverageStats statistics={statistics} />
          <Verdict statistics={statistics} />
        </Section>
      ))}
      <SurveyNotes pageDocument={openedDocument} />
      {hasPoints && (
        <SliceSection
          model={model}
          slice={slice}
          isCutaway={isCutaway}
          onSliceChange={setSlice}
          onCutawayChange={setIsCutaway}
        />
      )}
      <PhotoSection photos={photos} onSelect={setPhotoIndex} />
    </>
  );

  return (
    <PageLayout
      scan={scan}
      panel={{ headline, summary, details, isExpanded, onExpandedChange: setIsExpanded }}
    >
      {hasPoints ? (
        <ModelStage
          content={content}
          model={model}
          display={displayState.display}
          slice={slice}
          isCutaway={isCutaway}
          storeyBox={storeyBox}
          onPhotoSelect={setPhotoIndex}
        >
          {hasStoreys && (
            <div className="segments" role="group" aria-label={t("cloud:storey.label")}>
              <span className="label">{t("cloud:storey.label")}</span>
              <Chip
                label={t("cloud:storey.all")}
                isPressed={slice === null}
                onClick={() => setSlice(null)}
              />
              {storeys.map(({ storey }) => (
                <Chip
                  key={storey.number}
                  label={String(storey.number)}
                  isPressed={storey === slice}
                  onClick={() => setSlice(storey)}
                />
              ))}
            </div>
          )}
        </ModelStage>
      ) : (
        <div className="stage empty">
          <Notice icon="cube-outline" message={t("emptyModel")} />
        </div>
      )}
      {photoIndex !== null && (
        <PhotoDialog photos={photos} index={photoIndex} onSelect={setPhotoIndex} />
      )}
    </PageLayout>
  );
}
