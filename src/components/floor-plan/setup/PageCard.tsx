import { useQuery } from "@tanstack/react-query";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { TouchableCard } from "~/components/ui/Card";
import { Icon } from "~/components/ui/Icon";
import { Skeleton } from "~/components/ui/Skeleton";
import { Text } from "~/components/ui/Text";
import { createPageThumbnail, type PdfPage } from "~/lib/floor-plan/planImport";
import { useServices } from "~/services/ServicesContext";

export function PageCard({ page, onPress }: { page: PdfPage; onPress: () => void }): ReactElement {
  const { t } = useTranslation("plan");
  const services = useServices();
  const {
    data: thumbnail,
    isPending,
    isError,
  } = useQuery({
    queryKey: ["pdfThumbnail", page.uri, page.pageIndex],
    queryFn: () => createPageThumbnail(services, page),
  });
  const label = t("page.label", { pageNumber: page.pageIndex + 1 });

  return (
    <TouchableCard accessibilityLabel={label} onPress={onPress}>
      <View className="aspect-square items-center justify-center bg-surface-pressed">
        {isPending && <Skeleton className="absolute inset-0 rounded-none" />}
        {isError && <Text variant="caption">{t("page.noPreview")}</Text>}
        {thumbnail && (
          <View className="absolute inset-2">
            <Image source={thumbnail.uri} contentFit="contain" style={StyleSheet.absoluteFill} />
          </View>
        )}
      </View>
      <View className="min-h-11 flex-row items-center justify-between pl-3 pr-2">
        <Text variant="strong" className="shrink">
          {label}
        </Text>
        <Icon name="chevron-right" color="textTertiary" />
      </View>
    </TouchableCard>
  );
}
