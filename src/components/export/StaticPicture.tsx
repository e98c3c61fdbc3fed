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

/** A model's camera frames the viewer's aspect ratio, so the model keeps that ratio. */
function fitAspectRatio({ width, height }: Size, maxSize: Size): Size {
  const scale = Math.min(maxSize.width / width, maxSize.height / height);
  return { width: width * scale, height: height * scale };
}

/** The map or model of an export. It lies on white, so it is drawn in the light scheme. */
export function StaticPicture({ content, picture, ...props }: StaticPictureProps): ReactElement {
  return (
    <View style={props.size}>
      <ThemeProvider scheme="light">
        <View className="flex-1 items-center justify-center">
          {picture.kind === "map" ? (
            <StaticMap {...props} description={picture.description} />
          ) : (
            <StaticModel
              content={content}
              model={picture.model}
              view={picture.view}
              size={fitAspectRatio(picture.size, props.size)}
              markerScale={props.markerScale}
              onLoad={props.onReadyForSnapshot}
            />
          )}
        </View>
      </ThemeProvider>
    </View>
  );
}
