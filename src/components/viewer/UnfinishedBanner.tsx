import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Text } from "~/components/ui/Text";
import { useUpdateScan } from "~/hooks/useScanContent";
import type { Scan } from "~/lib/database/records";

/** A floor plan can be continued. An AR scan has lost its frame, so it can only be saved. */
export function UnfinishedBanner({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation(["viewer", "common"]);
  const updateScan = useUpdateScan(scan.id);
  const canContinue = scan.mode === "floorplan";

  return (
    <View className="mx-5 mb-1 flex-row items-center gap-3 rounded-md border border-warning bg-surface py-1.5 pl-3 pr-2">
      <View className="flex-1">
        <Text variant="label" className="font-display-bold text-warning">
          {t("unfinished.title")}
        </Text>
        <Text variant="caption">{t(canContinue ? "unfinished.floorPlan" : "unfinished.ar")}</Text>
      </View>
      {canContinue ? (
        <Button
          size="compact"
          variant="secondary"
          label={t("common:continue")}
          onPress={() => router.push(`/scan/${scan.id}/survey`)}
        />
      ) : (
        <Button
          size="compact"
          variant="secondary"
          label={t("common:save")}
          onPress={() => updateScan({ state: "saved" })}
        />
      )}
    </View>
  );
}
