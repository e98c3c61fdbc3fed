import type { ReactElement } from "react";
import { View } from "react-native";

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
  const width = Math.min(size.width, size.height * aspectRatio);
  return (
    <View style={size}>
      <ThemeProvider scheme="light">
        <View className="flex-1 items-center justify-center">
          <StaticModel
            content={content}
            model={picture.model}
            view={picture.view}
            size={{ width, height: width / aspectRatio }}
            markerScale={markerScale}
            onLoad={onReadyForSnapshot}
          />
        </View>
      </ThemeProvider>
    </View>
  );
}
