import { useRef, type ReactElement } from "react";
import { PixelRatio, View } from "react-native";

import type { PngCaptureRequest } from "~/hooks/export/usePngCapture";
import type { Project, ScanContent } from "~/lib/database/records";
import { PNG_LONG_SIDE_PX } from "~/lib/export/pngLayout";

import { PngImage } from "./PngImage";

interface PngCaptureViewProps {
  project: Project;
  content: ScanContent;
  request: PngCaptureRequest;
}

/**
 * Draws the image off screen. view-shot captures device pixels, so the view's size in points is
 * chosen to give the same image on every screen density.
 */
export function PngCaptureView({ project, content, request }: PngCaptureViewProps): ReactElement {
  const viewRef = useRef<View>(null);
  const side = PNG_LONG_SIDE_PX / PixelRatio.get();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute top-0 items-start"
      style={{ left: -2 * side, width: side, height: side }}
    >
      <View ref={viewRef} collapsable={false} testID="png-capture">
        <PngImage
          project={project}
          content={content}
          picture={request.picture}
          hasWatermark={request.hasWatermark}
          maxSize={{ width: side, height: side }}
          onReadyForSnapshot={() => viewRef.current && request.onReady(viewRef.current)}
        />
      </View>
    </View>
  );
}
