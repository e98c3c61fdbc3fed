import type { ReactElement } from "react";
import { PixelRatio, View } from "react-native";

import { StaticModel } from "~/components/cloud/StaticModel";
import { StaticMap } from "~/components/map/StaticMap";
import type { ScanContent } from "~/lib/database/records";
import type { ExportPicture } from "~/lib/export/loadExportPicture";
import type { Size } from "~/lib/geometry/types";
import { ThemeProvider } from "~/theme/ThemeProvider";

interface StaticPictureProps {
  content: ScanContent;
  picture: ExportPicture;
  size: Size;
  /** Surrounds a map. A model's view brings its own. */
  padding: number;
  /** Multiplies the size of every marker, stroke and label. */
  markerScale: number;
  onReadyForSnapshot?: () => void;
}

export function StaticPicture({ content, picture, ...props }: StaticPictureProps): ReactElement {
  if (picture.kind === "map") return <StaticMap {...props} description={picture.description} />;

  // The camera frames the viewer's aspect ratio, so the model keeps that ratio inside `size`.
  const { size, markerScale, onReadyForSnapshot } = props;
  const aspectRatio = picture.size.width / picture.size.height;
  const width = Math.min(size.width, size.height * aspectRatio) / markerScale;
  const modelSize = { width, height: width / aspectRatio };
  return (
    <View className="items-center justify-center" style={size}>
      <View style={[modelSize, { transform: [{ scale: markerScale }] }]}>
        <ThemeProvider scheme="light">
          <StaticModel
            content={content}
            model={picture.model}
            view={picture.view}
            size={modelSize}
            pixelRatio={markerScale * PixelRatio.get()}
            onReadyForSnapshot={() => onReadyForSnapshot?.()}
          />
        </ThemeProvider>
      </View>
    </View>
  );
}
