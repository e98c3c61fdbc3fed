import type { ReactElement } from "react";
import { View } from "react-native";

import { useExportOptions } from "~/hooks/export/useExportOptions";
import type { Project, ScanContent } from "~/lib/database/records";
import {
  formatSurveyDate,
  getExportNotice,
  listExportedReadings,
} from "~/lib/export/exportOptions";
import type { ExportPicture } from "~/lib/export/loadExportPicture";
import { layOutPng, PNG_METRICS } from "~/lib/export/pngLayout";
import type { Size } from "~/lib/geometry/types";
import { formatArea, formatDbm, formatPercent } from "~/lib/units/format";
import { getFitTransform } from "~/lib/viewport/transform";
import { COLORS } from "~/theme/colors";

import { PngLegend } from "./PngLegend";
import { PngWatermark } from "./PngWatermark";
import { ScaledText } from "./ScaledText";
import { StaticPicture } from "./StaticPicture";

const { light } = COLORS;
const {
  margin,
  picturePadding,
  titleSize,
  titleLineHeight,
  captionSize,
  captionLineHeight,
  figureWidth,
} = PNG_METRICS;

interface PngImageProps {
  project: Project;
  content: ScanContent;
  picture: ExportPicture;
  /** The image is scaled to fit this, in points. */
  maxSize: Size;
  hasWatermark: boolean;
  onReadyForSnapshot?: () => void;
}

/** The exported image. The sheet's preview is the same view at a smaller scale. */
export function PngImage({
  project,
  content,
  picture,
  maxSize,
  hasWatermark,
  onReadyForSnapshot,
}: PngImageProps): ReactElement {
  const options = useExportOptions();
  const { t, unitSystem, targetDbm } = options;
  const { scan } = content;
  const notice = getExportNotice(options, content);
  const statistics = picture.kind === "map" ? picture.statistics : null;
  const details = [
    formatSurveyDate(scan.createdAt),
    t("common:readingCount", { count: listExportedReadings(content).length }),
    ...(statistics?.surveyedAreaM2
      ? [t("png.area", { area: formatArea(statistics.surveyedAreaM2, unitSystem) })]
      : []),
  ].join(" · ");

  const captions = [project.name, details, ...(notice ? [notice] : [])];
  const layout = layOutPng(picture.size, scan.name, captions);
  const scale = Math.min(maxSize.width / layout.size.width, maxSize.height / layout.size.height);
  const scaleSize = ({ width, height }: Size): Size => ({
    width: width * scale,
    height: height * scale,
  });
  const pictureSize = scaleSize(layout.pictureSize);
  const padding = picturePadding * scale;
  const caption = { size: captionSize * scale, lineHeight: captionLineHeight * scale };

  return (
    <View testID="png-image" style={[scaleSize(layout.size), { backgroundColor: light.surface }]}>
      <View
        className="flex-row"
        style={{
          height: layout.headerHeight * scale,
          paddingTop: margin * scale,
          paddingHorizontal: margin * scale,
        }}
      >
        <View className="flex-1">
          <ScaledText {...caption} color={light.primary}>
            {project.name}
          </ScaledText>
          <ScaledText
            family="displayBold"
            size={titleSize * scale}
            lineHeight={titleLineHeight * scale}
          >
            {scan.name}
          </ScaledText>
          <ScaledText {...caption} family="body" color={light.textSecondary}>
            {details}
          </ScaledText>
          {notice ? (
            <ScaledText {...caption} family="bodyBold" color={light.warning}>
              {notice}
            </ScaledText>
          ) : null}
        </View>
        {typeof statistics?.coverage === "number" && (
          <View className="items-end" style={{ width: figureWidth * scale }}>
            <ScaledText
              family="displayBold"
              size={40 * scale}
              lineHeight={50 * scale}
              color={light.primary}
            >
              {formatPercent(statistics.coverage)}
            </ScaledText>
            <ScaledText {...caption} color={light.textSecondary}>
              {t("png.coverage", { target: formatDbm(targetDbm) })}
            </ScaledText>
          </View>
        )}
      </View>
      <View>
        <StaticPicture
          content={content}
          picture={picture}
          size={pictureSize}
          padding={padding}
          markerScale={scale}
          onReadyForSnapshot={onReadyForSnapshot}
        />
        {hasWatermark && <PngWatermark scale={scale} />}
      </View>
      <PngLegend
        colorSettings={scan}
        scale={scale}
        pointsPerMeter={
          picture.kind === "map"
            ? getFitTransform(picture.description.bounds, pictureSize, padding).scale
            : null
        }
      />
    </View>
  );
}
