import { useState, type ReactElement } from "react";

import { ExportSheet } from "~/components/export/ExportSheet";
import { ViewerLayout } from "~/components/viewer/ViewerLayout";
import { useScanModel } from "~/hooks/cloud/useScanModel";
import type { ScanContent } from "~/lib/database/records";
import type { CurrentModelView } from "~/lib/point-cloud/modelView";

import { ModelPlaceholder } from "./ModelPlaceholder";
import { ModelViewer } from "./ModelViewer";

interface CloudViewerProps {
  content: ScanContent;
  isEmbedded: boolean;
}

/** The viewer of a 3D Scan or a Terrain scan. */
export function CloudViewer({ content, isEmbedded }: CloudViewerProps): ReactElement {
  const query = useScanModel(content);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const [exportedView, setExportedView] = useState<CurrentModelView>();
  const { data: model } = query;

  function openExport(currentView?: CurrentModelView): void {
    setExportedView(currentView);
    setIsExportOpen(true);
  }

  return (
    <>
      {model && model.pointCount > 0 ? (
        <ModelViewer
          content={content}
          model={model}
          isEmbedded={isEmbedded}
          onExport={openExport}
        />
      ) : (
        <ViewerLayout
          scan={content.scan}
          isEmbedded={isEmbedded}
          onExport={openExport}
          panel={null}
        >
          <ModelPlaceholder content={content} query={query} onExport={openExport} />
        </ViewerLayout>
      )}
      <ExportSheet
        scanId={content.scan.id}
        isOpen={isExportOpen}
        modelView={exportedView}
        onClose={() => setIsExportOpen(false)}
      />
    </>
  );
}
