import type { ReactElement } from "react";

import { StaticModel } from "~/components/cloud/StaticModel";
import { StaticMap } from "~/components/map/StaticMap";
import type { ScanContent } from "~/lib/database/records";
import type { ExportPicture } from "~/lib/export/loadExportPicture";
import type { Size } from "~/lib/geometry/types";

interface StaticPictureProps {
  content: ScanContent;
  picture: ExportPicture;
  size: Size;
  /** Surrounds a map. A model's view brings its own. */
  padding: number;
  markerScale: number;
  onReadyForSnapshot?: () => void;
}

export function StaticPicture({
  content,
  picture,
  padding,
  onReadyForSnapshot,
  ...props
}: StaticPictureProps): ReactElement {
  if (picture.kind === "model") {
    const { model, view } = picture;
    return (
      <StaticModel
        {...props}
        content={content}
        model={model}
        view={view}
        onLoad={onReadyForSnapshot}
      />
    );
  }
  return (
    <StaticMap
      {...props}
      description={picture.description}
      padding={padding}
      onReadyForSnapshot={onReadyForSnapshot}
    />
  );
}
