import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button, type ButtonProps } from "~/components/ui/Button";
import { Notice } from "~/components/ui/Notice";
import { useWatermarkCredit } from "~/hooks/export/useWatermarkCredit";
import { openUpgradeSheet } from "~/hooks/upgrade/upgradeSheet";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import type { ExportFormat } from "~/lib/export/exportFile";

interface FormatActionsProps {
  format: ExportFormat;
  isSharing: boolean;
  onShare: () => void;
  onOpenReport: () => void;
  onOpenWebPage: () => void;
}

type Actions = [secondary: ButtonProps | null, primary: ButtonProps];

export function FormatActions({
  format,
  isSharing,
  onShare,
  onOpenReport,
  onOpenWebPage,
}: FormatActionsProps): ReactElement {
  const { t } = useTranslation("scanExport");
  const isPro = useIsPro();
  const { hasCredit, watchAd, isAdPlaying, lastAdResult } = useWatermarkCredit();
  const hasWatermark = !isPro && !hasCredit;

  const share: ButtonProps = {
    label: t("share"),
    isBusy: isSharing,
    disabled: isAdPlaying,
    onPress: onShare,
  };
  const previewReport: ButtonProps = {
    label: t("pdf.preview"),
    icon: "eye-outline",
    onPress: onOpenReport,
  };
  const removeWatermark: ButtonProps = {
    label: t("png.watchAd"),
    accessibilityLabel: t("png.watchAdLabel"),
    icon: "play-circle-outline",
    isBusy: isAdPlaying,
    onPress: watchAd,
  };
  const createUnlockAction = (reason: "pdf" | "csv"): ButtonProps => ({
    label: t(`${reason}.unlock`),
    icon: "lock-open-outline",
    onPress: () => openUpgradeSheet(reason),
  });

  const actionsByFormat: Record<ExportFormat, Actions> = {
    pdf: isPro ? [previewReport, share] : [createUnlockAction("pdf"), previewReport],
    png: [hasWatermark ? removeWatermark : null, share],
    csv: [isPro ? null : createUnlockAction("csv"), share],
    html: [{ label: t("html.preview"), icon: "eye-outline", onPress: onOpenWebPage }, share],
  };
  const [secondary, primary] = actionsByFormat[format];
  const isAdIncomplete = lastAdResult === "skipped" || lastAdResult === "failed";

  return (
    <>
      {format === "png" && hasWatermark && isAdIncomplete && (
        <Notice tone="warning" message={t(`png.${lastAdResult}`)}>
          <Button
            size="compact"
            variant="secondary"
            label={t("png.unlock")}
            onPress={() => openUpgradeSheet("watermark")}
          />
        </Notice>
      )}
      <View className="flex-row gap-2.5">
        {secondary && <Button {...secondary} variant="secondary" className="shrink grow" />}
        <Button {...primary} className="grow" />
      </View>
    </>
  );
}
