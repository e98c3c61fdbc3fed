import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/Badge";
import { Button } from "~/components/ui/Button";
import { Text } from "~/components/ui/Text";
import { openUpgradeSheet } from "~/hooks/upgrade/upgradeSheet";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import type { PaperName } from "~/lib/export/report/paper";

interface ReportActionsProps {
  pageCount: number;
  paperName: PaperName;
  isStacked: boolean;
  isSharing: boolean;
  onEditCover: () => void;
  onShare: () => void;
}

export function ReportActions({
  pageCount,
  paperName,
  isStacked,
  isSharing,
  onEditCover,
  onShare,
}: ReportActionsProps): ReactElement {
  const { t } = useTranslation("scanExport");
  const isPro = useIsPro();
  return (
    <>
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="caption" className="shrink">
          {t("screen.pageCount", { count: pageCount, paper: t(`screen.paper.${paperName}`) })}
        </Text>
        {!isPro && <Badge label={t("screen.freePreview")} tone="pro" />}
      </View>
      <View className={isStacked ? "gap-2.5" : "flex-row gap-2.5"}>
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t("details.open")}
          accessibilityLabel={t("details.openLabel")}
          onPress={onEditCover}
        />
        <Button
          icon={isPro ? "export-variant" : "lock-open-outline"}
          label={t(isPro ? "screen.share" : "pdf.unlock")}
          isBusy={isSharing}
          onPress={isPro ? onShare : () => openUpgradeSheet("pdf")}
          className="shrink grow"
        />
      </View>
    </>
  );
}
