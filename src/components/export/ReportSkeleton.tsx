import type { ReactElement } from "react";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { Skeleton } from "~/components/ui/Skeleton";

/** The shape of the report's cover. */
export function ReportSkeleton(): ReactElement {
  return (
    <View className="flex-1 items-center px-5 pb-3 pt-1">
      <Card className="max-h-[640px] w-full max-w-[460px] flex-1 gap-3 p-5">
        <Skeleton className="h-3 w-2/5" />
        <Skeleton className="h-7 w-4/5" />
        <Skeleton className="flex-1" />
        <Skeleton className="h-3" />
        <Skeleton className="h-3 w-3/5" />
      </Card>
    </View>
  );
}
