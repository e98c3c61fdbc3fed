import type { ReactElement } from "react";

import { ScanContentLoader } from "~/components/navigation/ScanContentLoader";

import { MapViewer } from "./MapViewer";

interface ScanViewerProps {
  scanId: string;
  /** For the hub's detail pane: there is no back button, and the hub pads the top and the sides. */
  isEmbedded?: boolean;
}

export function ScanViewer({ scanId, isEmbedded = false }: ScanViewerProps): ReactElement {
  return (
    <ScanContentLoader key={scanId} scanId={scanId}>
      {(content) => <MapViewer content={content} isEmbedded={isEmbedded} />}
    </ScanContentLoader>
  );
}
