import { useMemo, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PhotoSheet } from "~/components/map/PhotoSheet";
import { Notice } from "~/components/ui/Notice";
import { DisplayControls } from "~/components/viewer/DisplayControls";
import { ViewerLayout } from "~/components/viewer/ViewerLayout";
import { useStoreyStatistics } from "~/hooks/cloud/useStoreyStatistics";
import { useScanDisplay } from "~/hooks/map/useScanDisplay";
import type { ScanContent } from "~/lib/database/records";
import { listModelLayerIds } from "~/lib/point-cloud/listModelLayerIds";
import { measureStorey } from "~/lib/point-cloud/measureCloud";
import type { CurrentModelView } from "~/lib/point-cloud/modelView";
import type { ScanModel } from "~/lib/point-cloud/scanModel";
import { findStoreys, type HeightRange } from "~/lib/point-cloud/storeys";

import { ModelDetails } from "./ModelDetails";
import { ModelHeadline, ModelStats, type SignalScope } from "./ModelSummary";
import { ModelViewport } from "./ModelViewport";
import { SliceControls } from "./SliceControls";
import { StoreyPicker } from "./StoreyPicker";

interface ModelViewerProps {
  content: ScanContent;
  model: ScanModel;
  isEmbedded: boolean;
  onExport: (currentView: CurrentModelView | undefined) => void;
}

/** The viewer of a model that has points. */
export function ModelViewer({
  content,
  model,
  isEmbedded,
  onExport,
}: ModelViewerProps): ReactElement {
  const { t } = useTranslation("cloud");
  const { scan, trailPoints, photos } = content;
  const controls = useScanDisplay(scan);
  const storeys = useMemo(() => findStoreys(scan.mode, trailPoints), [scan.mode, trailPoints]);
  const storeyStatistics = useStoreyStatistics(content);
  const currentView = useRef<CurrentModelView>(null);
  const [slice, setSlice] = useState<HeightRange | null>(null);
  const [isCutaway, setIsCutaway] = useState(true);
  const [isSliceOpen, setIsSliceOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const [photoNumber, setPhotoNumber] = useState(0);

  const photo = photos[photoNumber - 1];
  const storeyIndex = storeys.findIndex((storey) => storey === slice);
  const selectedStorey = storeys[storeyIndex] ?? null;
  const storeyBox = useMemo(
    () => selectedStorey && measureStorey(model.points, model.box.headingRadians, selectedStorey),
    [model, selectedStorey],
  );

  const scope: SignalScope =
    selectedStorey || storeys.length === 1
      ? {
          type: "oneStorey",
          statistics: storeyStatistics?.[selectedStorey ? storeyIndex : 0] ?? null,
        }
      : { type: "severalStoreys", storeyCount: storeys.length };

  return (
    <ViewerLayout
      scan={scan}
      isEmbedded={isEmbedded}
      onExport={() => onExport(currentView.current ?? undefined)}
      panel={{
        headline: <ModelHeadline scope={scope} />,
        summary: (
          <ModelStats model={model} lengthM={(storeyBox ?? model.box).length} scope={scope} />
        ),
        controls: (
          <DisplayControls
            controls={controls}
            layerIds={listModelLayerIds(content)}
            layerLabels={{ heatmap: t(model.surface ? "layer.terrain" : "layer.scan3d") }}
          />
        ),
        details: (
          <ModelDetails content={content} model={model} storeyStatistics={storeyStatistics ?? []} />
        ),
        replacement: isSliceOpen ? (
          <SliceControls
            model={model}
            slice={slice}
            onSliceChange={setSlice}
            isCutaway={isCutaway}
            onCutawayChange={setIsCutaway}
            onDone={() => setIsSliceOpen(false)}
          />
        ) : undefined,
        isExpanded,
        onExpandedChange: setIsExpanded,
      }}
    >
      {model.damagedFileCount > 0 && (
        <Notice
          tone="warning"
          icon="file-alert-outline"
          className="mx-5 mb-1"
          message={t("damaged.message", { count: model.damagedFileCount })}
        />
      )}
      <ModelViewport
        ref={currentView}
        content={content}
        model={model}
        display={controls.display}
        slice={slice}
        isCutaway={isCutaway}
        storeyBox={storeyBox}
        isSliceActive={isSliceOpen || slice !== null}
        onSlicePress={() => setIsSliceOpen(!isSliceOpen)}
        onPhotoPress={(photoIndex) => setPhotoNumber(photoIndex + 1)}
      >
        {storeys.length > 1 && (
          <StoreyPicker storeys={storeys} slice={slice} onSliceChange={setSlice} />
        )}
      </ModelViewport>
      <PhotoSheet
        photo={photo ? { id: photo.id, number: photoNumber, imagePath: photo.uri } : null}
        onClose={() => setPhotoNumber(0)}
      />
    </ViewerLayout>
  );
}
