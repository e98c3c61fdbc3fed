import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton } from "~/components/ui/Skeleton";

export function HubSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      aria-busy
      aria-label={t("loading")}
      className="flex-1 gap-4 overflow-hidden px-5 pt-1"
    >
      <Skeleton className="h-9 w-44 rounded-full" />
      <Skeleton className="h-[72px]" />
      {[0, 1].map((rowIndex) => (
        <View key={rowIndex} className="flex-row gap-3">
          <Skeleton className="h-48 flex-1" />
          <Skeleton className="h-48 flex-1" />
        </View>
      ))}
    </View>
  );
}
