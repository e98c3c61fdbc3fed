import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { MapDescription } from "~/lib/map/mapDescription";

import { MapImages } from "./MapImages";
import { listMapPins, PIN_BOX_SIZE } from "./mapPins";
import { MapVectors, type ReadingStyle } from "./MapVectors";
import { Pin } from "./Pin";
import { VectorCanvas } from "./VectorCanvas";
import { ZoomableView, type ZoomableViewProps } from "./ZoomableView";

interface MapViewProps extends Omit<ZoomableViewProps, "images" | "accessibilityLabel"> {
  description: MapDescription;
  /** A sentence about the result, spoken after the counts. */
  summary?: string;
  readingStyle?: ReadingStyle;
}

/** An interactive map in meters. `viewport` comes from `useViewport(description.bounds)`. */
export function MapView({
  description,
  summary = "",
  readingStyle,
  viewport,
  vectors,
  children,
  ...handlers
}: MapViewProps): ReactElement {
  const { t } = useTranslation(["map", "common"]);
  const spokenSummary = t("spokenSummary", {
    readings: t("common:readingCount", { count: description.readings.length }),
    accessPoints: t("accessPointCount", { count: description.accessPoints.length }),
    summary,
  });

  return (
    <ZoomableView
      {...handlers}
      viewport={viewport}
      accessibilityLabel={spokenSummary.trim()}
      images={
        <MapImages description={description} transform={viewport.fitTransform} isFullResolution />
      }
      vectors={
        <>
          <VectorCanvas viewport={viewport}>
            {(transform, size) => (
              <MapVectors
                description={description}
                transform={transform}
                size={size}
                readingStyle={readingStyle}
              />
            )}
          </VectorCanvas>
          {vectors}
        </>
      }
    >
      {listMapPins(description, viewport.transform.scale).map(({ key, point, element }) => (
        <Pin key={key} viewport={viewport} point={point} size={PIN_BOX_SIZE}>
          {element}
        </Pin>
      ))}
      {children}
    </ZoomableView>
  );
}
