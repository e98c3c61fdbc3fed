import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { MODE_ICONS } from "~/components/ui/modeIcons";
import { Skeleton } from "~/components/ui/Skeleton";
import type { ScanContent } from "~/lib/database/records";
import type { ScanModel } from "~/lib/point-cloud/scanModel";

interface ModelPlaceholderProps {
  content: ScanContent;
  query: UseQueryResult<ScanModel>;
  onExport: () => void;
}

/** Stands in for a model that is loading, has failed to load, or has no points. */
export function ModelPlaceholder({
  content,
  query,
  onExport,
}: ModelPlaceholderProps): ReactElement {
  const { t } = useTranslation("cloud");
  const mode = content.scan.mode === "terrain" ? "terrain" : "scan3d";
  if (query.isPending) {
    return (
      <View accessible aria-busy aria-label={t("loading")} className="flex-1 gap-4 px-5 pb-4 pt-2">
        <Skeleton className="flex-1" />
        <Skeleton className="h-11" />
        <Skeleton className="h-[72px]" />
      </View>
    );
  }

  const isDamaged = (query.data?.damagedFileCount ?? 0) > 0;
  const exportAction = {
    label: t("empty.action"),
    icon: "export-variant",
    onPress: onExport,
  } as const;
  return (
    <ScrollView contentContainerClassName="grow">
      {query.isError ? (
        <ErrorState error={query.error} onRetry={() => void query.refetch()} />
      ) : (
        <EmptyState
          icon={isDamaged ? "file-alert-outline" : MODE_ICONS[mode]}
          tone={isDamaged ? "warning" : "primary"}
          title={t(isDamaged ? "damaged.allTitle" : `empty.${mode}`)}
          message={t(isDamaged ? "damaged.all" : "empty.message")}
          action={content.readings.length > 0 ? exportAction : undefined}
        />
      )}
    </ScrollView>
  );
}
