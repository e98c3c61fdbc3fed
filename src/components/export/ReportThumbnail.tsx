import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Project, ScanContent } from "~/lib/database/records";
import type { ExportPicture } from "~/lib/export/loadExportPicture";
import type { Size } from "~/lib/geometry/types";
import { COLORS } from "~/theme/colors";

import { ScaledText } from "./ScaledText";
import { StaticPicture } from "./StaticPicture";

const { light, dark } = COLORS;

/** In layout units. */
const PAGE = { width: 140, height: 198, margin: 10, gap: 12 };
const PICTURE_WIDTH = PAGE.width - 2 * PAGE.margin;
const MARKER_SCALE = 0.22;

interface ReportThumbnailProps {
  project: Project;
  content: ScanContent;
  picture: ExportPicture;
  maxSize: Size;
}

/** A miniature of the cover and a map page. The report itself is too slow to build for a glance. */
export function ReportThumbnail({
  project,
  content,
  picture,
  maxSize,
}: ReportThumbnailProps): ReactElement {
  const { t } = useTranslation("scanExport");
  const scale = Math.min(maxSize.height / PAGE.height, maxSize.width / (2 * PAGE.width + PAGE.gap));
  const padding = PAGE.margin * scale;

  function renderPage(header: ReactNode, pictureHeight: number): ReactElement {
    return (
      <View
        className="overflow-hidden rounded-[4px] border border-border bg-white"
        style={{ width: PAGE.width * scale, height: PAGE.height * scale }}
      >
        {header}
        <View className="items-center">
          <StaticPicture
            content={content}
            picture={picture}
            size={{ width: PICTURE_WIDTH * scale, height: pictureHeight * scale }}
            padding={6 * scale}
            markerScale={MARKER_SCALE * scale}
          />
        </View>
        <View style={{ paddingHorizontal: padding, paddingTop: 4 * scale, gap: 4 * scale }}>
          {(["100%", "85%", "55%"] as const).map((width) => (
            <View
              key={width}
              className="rounded-full"
              style={{ width, height: 2.5 * scale, backgroundColor: light.surfacePressed }}
            />
          ))}
        </View>
      </View>
    );
  }

  const coverHeader = (
    <View
      className="justify-end"
      style={{ height: 66 * scale, padding, backgroundColor: dark.background }}
    >
      <ScaledText numberOfLines={1} size={6 * scale} color={dark.primary}>
        {t("report.title")}
      </ScaledText>
      <ScaledText numberOfLines={1} family="displayBold" size={12 * scale} color={dark.text}>
        {project.name}
      </ScaledText>
      <ScaledText numberOfLines={1} family="body" size={7 * scale} color={dark.textSecondary}>
        {content.scan.name}
      </ScaledText>
    </View>
  );
  const mapHeader = (
    <ScaledText family="displayBold" size={8 * scale} style={{ padding, paddingBottom: 0 }}>
      {t(picture.kind === "map" ? "report.heatmap.title" : "report.model.perspective")}
    </ScaledText>
  );

  return (
    <View className="flex-row" style={{ gap: PAGE.gap * scale }}>
      {renderPage(coverHeader, 100)}
      {renderPage(mapHeader, 146)}
    </View>
  );
}
