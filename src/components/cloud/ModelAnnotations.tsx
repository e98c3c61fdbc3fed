import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { MAP_COLORS } from "~/components/map/mapColors";
import { PhotoMarker } from "~/components/map/MapMarkers";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { useUnitSystem } from "~/hooks/useSettings";
import type { LayerId, ScanContent } from "~/lib/database/records";
import type { Size } from "~/lib/geometry/types";
import { projectDimensionLines } from "~/lib/point-cloud/dimensionLines";
import { isInSlice, type ModelView } from "~/lib/point-cloud/modelView";
import { createProjector } from "~/lib/point-cloud/orbitCamera";
import { projectTrail } from "~/lib/point-cloud/projectTrail";
import type { RoomBox } from "~/lib/point-cloud/roomBox";
import { formatLength } from "~/lib/units/format";
import { buildCirclesPath, formatPoint } from "~/lib/viewport/svgPaths";
import { useTheme } from "~/theme/ThemeProvider";

import { Anchor } from "./Anchor";

const END_DOT_RADIUS = 3;

interface ModelAnnotationsProps {
  content: ScanContent;
  box: RoomBox;
  view: ModelView;
  size: Size;
  visibleLayers: readonly LayerId[];
  onPhotoPress?: (photoIndex: number) => void;
}

/** The trail, dimension and photo layers. They lie above the model, so nothing occludes them. */
export function ModelAnnotations({
  content,
  box,
  view,
  size,
  visibleLayers,
  onPhotoPress,
}: ModelAnnotationsProps): ReactElement {
  const { t } = useTranslation(["cloud", "map"]);
  const { colors } = useTheme();
  const unitSystem = useUnitSystem();
  const project = createProjector(view.camera, size);
  const lines = visibleLayers.includes("dimensions") ? projectDimensionLines(box, view, size) : [];
  const photos = visibleLayers.includes("photos") ? content.photos : [];
  const trailPath = visibleLayers.includes("trail")
    ? projectTrail(content.trailPoints, view.slice, project)
    : "";
  const trailProps = {
    d: trailPath,
    fill: "none",
    strokeLinejoin: "round",
    strokeLinecap: "round",
  } as const;

  return (
    <>
      {(trailPath !== "" || lines.length > 0) && (
        <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
          <Svg {...size}>
            <Path {...trailProps} stroke={MAP_COLORS.ink} strokeOpacity={0.55} strokeWidth={4} />
            <Path {...trailProps} testID="model-trail" stroke={MAP_COLORS.paper} strokeWidth={2} />
            <Path
              d={lines
                .map(({ start, end }) => `M${formatPoint(start)}L${formatPoint(end)}`)
                .join("")}
              stroke={colors.textTertiary}
            />
            <Path
              d={buildCirclesPath(
                lines.flatMap(({ start, end }) => [start, end]),
                END_DOT_RADIUS,
              )}
              fill={colors.text}
              stroke={colors.background}
            />
          </Svg>
        </View>
      )}
      {lines.map(({ dimension, lengthM, labelPosition, labelRotationDeg }) => (
        <Anchor key={dimension} position={labelPosition} rotationDeg={labelRotationDeg}>
          <View className="rounded-[6px] bg-background/80 px-1">
            <Text
              variant="control"
              allowFontScaling={false}
              aria-label={`${t(`stats.${dimension}`)} ${formatLength(lengthM, unitSystem)}`}
              className="text-[12px] leading-[16px]"
            >
              {formatLength(lengthM, unitSystem)}
            </Text>
          </View>
        </Anchor>
      ))}
      {photos.map((photo, index) => {
        const position = isInSlice(photo.y, view.slice) ? project(photo) : null;
        if (position === null) return null;
        return (
          <Anchor key={photo.id} position={position} isInteractive={onPhotoPress !== undefined}>
            <Touchable
              accessibilityLabel={t("map:photo.title", { number: index + 1 })}
              className="h-11 w-11 items-center justify-center"
              onPress={() => onPhotoPress?.(index)}
            >
              <PhotoMarker number={index + 1} />
            </Touchable>
          </Anchor>
        );
      })}
    </>
  );
}
