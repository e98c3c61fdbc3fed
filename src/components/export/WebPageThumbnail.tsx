import type { ReactElement } from "react";
import { View } from "react-native";

import { PaletteGradient } from "~/components/viewer/PaletteGradient";
import type { Project, ScanContent } from "~/lib/database/records";
import type { ExportPicture } from "~/lib/export/loadExportPicture";
import type { Size } from "~/lib/geometry/types";
import { getGradientStops } from "~/lib/heatmap/palettes";
import { COLORS } from "~/theme/colors";

import { ScaledText } from "./ScaledText";
import { StaticPicture } from "./StaticPicture";

const { light } = COLORS;

/** In layout units. */
const WINDOW = { width: 300, height: 190, barHeight: 16, panelWidth: 88, margin: 8 };
const PICTURE_SIZE = { width: 210, height: 138 };
const MARKER_SCALE = 0.36;

interface WebPageThumbnailProps {
  project: Project;
  content: ScanContent;
  picture: ExportPicture;
  maxSize: Size;
}

/** A miniature of the page in a browser window. The page itself needs a whole screen. */
export function WebPageThumbnail(props: WebPageThumbnailProps): ReactElement {
  const { project, content, picture, maxSize } = props;
  const scale = Math.min(maxSize.width / WINDOW.width, maxSize.height / WINDOW.height);
  const padding = WINDOW.margin * scale;

  function renderBlock(key: number, width: number, height: number, color: string): ReactElement {
    const style = { width: width * scale, height: height * scale, backgroundColor: color };
    return <View key={key} className="rounded-[4px]" style={style} />;
  }

  return (
    <View
      className="overflow-hidden rounded-[8px] border border-border"
      style={{
        width: WINDOW.width * scale,
        height: WINDOW.height * scale,
        backgroundColor: light.background,
      }}
    >
      <View
        className="flex-row items-center gap-1"
        style={{
          height: WINDOW.barHeight * scale,
          paddingLeft: padding,
          backgroundColor: light.border,
        }}
      >
        {[5, 5, 5].map((side, index) => renderBlock(index, side, side, light.borderStrong))}
      </View>
      <View className="flex-1 flex-row">
        <View className="flex-1">
          <View style={{ padding, paddingBottom: 0 }}>
            <ScaledText numberOfLines={1} size={6 * scale} color={light.primary}>
              {project.name}
            </ScaledText>
            <ScaledText numberOfLines={1} family="displayBold" size={10 * scale}>
              {content.scan.name}
            </ScaledText>
          </View>
          <StaticPicture
            content={content}
            picture={picture}
            size={{ width: PICTURE_SIZE.width * scale, height: PICTURE_SIZE.height * scale }}
            padding={6 * scale}
            markerScale={MARKER_SCALE * scale}
          />
        </View>
        <View
          className="bg-white"
          style={{ width: WINDOW.panelWidth * scale, padding, gap: padding }}
        >
          {renderBlock(0, 72, 24, light.surfacePressed)}
          <View className="overflow-hidden rounded-full" style={{ height: 6 * scale }}>
            <PaletteGradient stops={getGradientStops(content.scan)} />
          </View>
          {[72, 60, 40].map((width) => renderBlock(width, width, 4, light.surfacePressed))}
          {renderBlock(1, 72, 52, light.surfacePressed)}
        </View>
      </View>
    </View>
  );
}
