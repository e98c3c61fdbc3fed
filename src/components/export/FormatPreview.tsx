import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { Skeleton } from "~/components/ui/Skeleton";
import { Text } from "~/components/ui/Text";
import { useWatermarkCredit } from "~/hooks/export/useWatermarkCredit";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import type { Project, ScanContent } from "~/lib/database/records";
import type { ExportFormat } from "~/lib/export/exportFile";
import type { ExportPicture } from "~/lib/export/loadExportPicture";
import { clamp } from "~/lib/geometry/math";

import { CsvPreview } from "./CsvPreview";
import { PngImage } from "./PngImage";
import { ReportThumbnail } from "./ReportThumbnail";
import { WebPageThumbnail } from "./WebPageThumbnail";

const WINDOW_HEIGHT_SHARE = 0.24;
const MIN_HEIGHT = 124;
const MAX_HEIGHT = 210;
const SHORT_WINDOW_HEIGHT = 170;

interface FormatPreviewProps {
  format: ExportFormat;
  project: Project;
  content: ScanContent;
  pictureQuery: UseQueryResult<ExportPicture>;
}

export function FormatPreview({
  format,
  project,
  content,
  pictureQuery,
}: FormatPreviewProps): ReactElement {
  const { t } = useTranslation(["scanExport", "common"]);
  const isPro = useIsPro();
  const { hasCredit } = useWatermarkCredit();
  const { height: windowHeight, isShort } = useWindowLayout();
  const [size, handleLayout] = useLayoutSize();
  const { data: picture, isError, refetch } = pictureQuery;
  const height = isShort
    ? SHORT_WINDOW_HEIGHT
    : clamp(windowHeight * WINDOW_HEIGHT_SHARE, MIN_HEIGHT, MAX_HEIGHT);

  function renderPicturePreview(): ReactElement {
    if (!picture || !size) return <Skeleton className="h-full w-3/5" />;
    const props = { project, content, picture, maxSize: size };
    if (format === "pdf") return <ReportThumbnail {...props} />;
    if (format === "html") return <WebPageThumbnail {...props} />;
    return (
      <View className="overflow-hidden rounded-[4px] border border-border">
        <PngImage {...props} hasWatermark={!isPro && !hasCredit} />
      </View>
    );
  }

  if (isError && format !== "csv") {
    return (
      <Card
        className="items-center justify-center gap-2 bg-surface-raised p-3"
        style={{ minHeight: height }}
      >
        <Text variant="caption" className="text-center">
          {t("previewFailed")}
        </Text>
        <Button
          size="compact"
          variant="secondary"
          label={t("common:retry")}
          onPress={() => void refetch()}
        />
      </Card>
    );
  }

  return (
    <Card
      accessible
      role="img"
      aria-label={t("preview", { format: t(`format.${format}`) })}
      className="bg-surface-raised"
      style={{ height }}
    >
      <View className="absolute inset-2.5 items-center justify-center" onLayout={handleLayout}>
        {format !== "csv" && renderPicturePreview()}
      </View>
      {format === "csv" && <CsvPreview content={content} />}
    </Card>
  );
}
