import { skipToken, useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";

import { StaticMap } from "~/components/map/StaticMap";
import { GridBackground } from "~/components/ui/GridBackground";
import { Icon } from "~/components/ui/Icon";
import { MODE_ICONS } from "~/components/ui/modeIcons";
import type { Size } from "~/lib/geometry/types";
import type { ScanListEntry } from "~/lib/scans/scanList";
import { getScanThumbnail } from "~/lib/scans/scanSummary";
import { describeMapThumbnail } from "~/lib/scans/scanThumbnail";
import { useServices } from "~/services/ServicesContext";

const MAP_PADDING = { top: 6, right: 6, bottom: 6, left: 6 };
const THUMBNAIL_CACHE_TIME_MS = 30_000;

interface ScanThumbnailProps {
  entry: ScanListEntry;
  size: Size;
}

/** Shows the mode's icon until the thumbnail is ready, and for a scan with nothing to draw. */
export function ScanThumbnail({
  entry: { scan, thumbnailKey },
  size,
}: ScanThumbnailProps): ReactElement {
  const { database } = useServices();
  const { data: thumbnail } = useQuery({
    queryKey: ["scanThumbnail", scan.id, thumbnailKey],
    queryFn: thumbnailKey ? () => getScanThumbnail(database, scan.id, thumbnailKey) : skipToken,
    placeholderData: (previousThumbnail) => previousThumbnail,
    gcTime: THUMBNAIL_CACHE_TIME_MS,
  });

  return (
    <View
      className="items-center justify-center border-b border-border/50 bg-background"
      style={size}
    >
      <GridBackground />
      {thumbnail?.kind === "map" && (
        <StaticMap
          description={describeMapThumbnail(thumbnail, scan)}
          size={size}
          padding={MAP_PADDING}
          markerScale={0.6}
        />
      )}
      {thumbnail?.kind === "image" && (
        <Image source={thumbnail.imageUri} contentFit="contain" style={size} />
      )}
      {(!thumbnail || thumbnail.kind === "empty") && (
        <Icon name={MODE_ICONS[scan.mode]} size={36} color="borderStrong" />
      )}
    </View>
  );
}
