import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getRectStyle } from "~/components/map/PlanImage";
import { EmptyState } from "~/components/ui/EmptyState";
import { restartArSession } from "~/hooks/ar/useArSession";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { getCapturePanes } from "~/lib/capture/capturePanes";
import { ThemeProvider } from "~/theme/ThemeProvider";

/** Covers the camera image. On a foldable, its message and button keep to the camera's half. */
export function CameraFailure(): ReactElement {
  const { t } = useTranslation(["quickScan", "common"]);
  const { camera } = getCapturePanes(useWindowLayout(), useFold());
  return (
    <ThemeProvider scheme="dark">
      <View className="flex-1 bg-background">
        <View className="pt-12" style={getRectStyle(camera)}>
          <EmptyState
            icon="camera-off-outline"
            tone="danger"
            title={t("cameraFailed.title")}
            message={t("cameraFailed.message")}
            action={{ label: t("common:retry"), icon: "refresh", onPress: restartArSession }}
          />
        </View>
      </View>
    </ThemeProvider>
  );
}
