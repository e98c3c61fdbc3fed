import type { ReactElement } from "react";

import { CloudViewer } from "~/components/cloud/CloudViewer";
import { ScanContentLoader } from "~/components/navigation/ScanContentLoader";

import { MapViewer } from "./MapViewer";

interface ScanViewerProps {
  scanId: string;
  /** For the hub's detail pane: there is no back button, and the fold is ignored. */
  isEmbedded?: boolean;
}

export function ScanViewer({ scanId, isEmbedded = false }: ScanViewerProps): ReactElement {
  return (
    <ScanContentLoader key={scanId} scanId={scanId}>
      {(content) => {
        const is3d = content.scan.mode === "scan3d" || content.scan.mode === "terrain";
        const Viewer = is3d ? CloudViewer : MapViewer;
        return <Viewer content={content} isEmbedded={isEmbedded} />;
      }}
    </ScanContentLoader>
  );
}
