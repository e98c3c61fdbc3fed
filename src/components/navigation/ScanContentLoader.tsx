import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorState } from "~/components/ui/ErrorState";
import { Skeleton } from "~/components/ui/Skeleton";
import { useScanContent } from "~/hooks/useScanContent";
import type { ScanContent } from "~/lib/database/records";

import { AppHeader } from "./AppHeader";
import { goBack } from "./goBack";
import { NotFoundScreen } from "./NotFoundScreen";
import { Screen } from "./Screen";

interface ScanContentLoaderProps {
  scanId: string;
  children: (content: ScanContent) => ReactNode;
}

/** The loading, error and missing states of every screen that shows one scan. */
export function ScanContentLoader({ scanId, children }: ScanContentLoaderProps): ReactElement {
  const { t } = useTranslation();
  const { data: content, error, refetch } = useScanContent(scanId);

  if (content) return <>{children(content)}</>;
  if (content === null) return <NotFoundScreen />;
  if (error) {
    return (
      <Screen hasGrid>
        <AppHeader overline={t("appName")} title={t("tabs.index")} onBack={goBack} />
        <ErrorState error={error} onRetry={() => void refetch()} />
      </Screen>
    );
  }
  return (
    <Screen hasGrid>
      <View
        accessible
        aria-busy
        aria-label={t("loading")}
        className="flex-1 gap-5 px-5 pb-10 pt-2.5"
      >
        <View className="flex-row gap-3">
          <Skeleton className="h-11 w-11 rounded-full" />
          <Skeleton className="h-11 w-40" />
        </View>
        <Skeleton className="flex-1" />
        <Skeleton className="h-[72px]" />
        <Skeleton className="h-11" />
      </View>
    </Screen>
  );
}
