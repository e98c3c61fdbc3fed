import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Button } from "~/components/ui/Button";
import { ConfirmSheet } from "~/components/ui/ConfirmSheet";
import { NameSheet } from "~/components/ui/NameSheet";
import { Sheet } from "~/components/ui/Sheet";
import { StatRow } from "~/components/ui/StatRow";
import { Text } from "~/components/ui/Text";
import { useCaptureDuration } from "~/hooks/capture/useCaptureDuration";
import type { CaptureExit } from "~/hooks/capture/useCaptureExit";
import type { CaptureSession } from "~/lib/capture/captureSession";
import { formatNumber } from "~/lib/units/format";

function CaptureSummary({ session }: { session: CaptureSession }): ReactElement {
  const { t } = useTranslation("capture");
  const { content, pointCount } = useStore(session.store);
  const duration = useCaptureDuration(session);
  return (
    <StatRow
      stats={[
        { label: t("naming.duration"), value: duration },
        { label: t("naming.readings"), value: formatNumber(content?.readings.length ?? 0) },
        session.newScan.mode === "heatmap"
          ? { label: t("naming.photos"), value: formatNumber(content?.photos.length ?? 0) }
          : { label: t("naming.points"), value: formatNumber(pointCount) },
      ]}
    />
  );
}

interface CaptureExitSheetsProps {
  session: CaptureSession;
  exit: CaptureExit;
}

export function CaptureExitSheets({ session, exit }: CaptureExitSheetsProps): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  const { openSheet, closeSheet } = exit;
  return (
    <>
      <NameSheet
        isOpen={openSheet === "naming"}
        overline={t(`common:mode.${session.newScan.mode}`)}
        title={t("naming.title")}
        initialName={session.newScan.name}
        submitLabel={exit.nextMode === null ? undefined : t("naming.saveAndContinue")}
        isBusy={exit.isSaving}
        onSubmit={exit.saveScan}
        onClose={closeSheet}
      >
        <CaptureSummary session={session} />
      </NameSheet>
      <Sheet
        isOpen={openSheet === "leave"}
        onClose={closeSheet}
        title={t("leave.title")}
        footer={
          <>
            <Button label={t("leave.save")} onPress={exit.stopCapture} />
            <View className="flex-row gap-3">
              <Button
                className="flex-1"
                variant="danger"
                label={t("common:discard")}
                onPress={exit.confirmDiscard}
              />
              <Button
                className="flex-1"
                variant="secondary"
                label={t("leave.stay")}
                onPress={closeSheet}
              />
            </View>
          </>
        }
      >
        <Text className="text-secondary">{t("leave.message")}</Text>
        <CaptureSummary session={session} />
      </Sheet>
      <ConfirmSheet
        isOpen={openSheet === "discard"}
        isDestructive
        title={t("discard.title")}
        message={t("discard.message")}
        confirmLabel={t("common:discard")}
        isBusy={exit.isDiscarding}
        onConfirm={exit.discardScan}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={openSheet === "empty"}
        title={t("empty.title")}
        message={t("empty.message")}
        cancelLabel={t("leave.stay")}
        confirmLabel={t("empty.leave")}
        onConfirm={() => router.dismissTo("/")}
        onClose={closeSheet}
      />
    </>
  );
}
