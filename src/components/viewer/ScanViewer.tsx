import { type ReactElement, useState } from "react";

import { CloudViewer } from "~/components/cloud/CloudViewer";
import { ScanContentLoader } from "~/components/navigation/ScanContentLoader";
import type { ScanContent } from "~/lib/database/records";

import { MapViewer } from "./MapViewer";

interface ScanViewerProps {
  scanId: string;
  /** For the hub's detail pane: there is no back button, and the fold is ignored. */
  isEmbedded?: boolean;
  /** Keeps the last content while another screen, such as the survey, covers the viewer. */
  isPaused?: boolean;
}

interface ContentViewerProps {
  content: ScanContent;
  isEmbedded: boolean;
  isPaused: boolean;
}

function ContentViewer({ content, isEmbedded, isPaused }: ContentViewerProps): ReactElement {
  const [shownContent, setShownContent] = useState(content);
  if (!isPaused && shownContent !== content) setShownContent(content);

  const { mode } = shownContent.scan;
  const Viewer = mode === "scan3d" || mode === "terrain" ? CloudViewer : MapViewer;
  return <Viewer content={shownContent} isEmbedded={isEmbedded} />;
}

export function ScanViewer({
  scanId,
  isEmbedded = false,
  isPaused = false,
}: ScanViewerProps): ReactElement {
  return (
    <ScanContentLoader key={scanId} scanId={scanId}>
      {(content) => <ContentViewer content={content} isEmbedded={isEmbedded} isPaused={isPaused} />}
    </ScanContentLoader>
  );
}
