import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { Screen } from "~/components/navigation/Screen";
import { Button } from "~/components/ui/Button";
import { ErrorState } from "~/components/ui/ErrorState";
import { Skeleton } from "~/components/ui/Skeleton";
import { Text } from "~/components/ui/Text";
import { useExportOptions } from "~/hooks/export/useExportOptions";
import { useExportTask } from "~/hooks/export/useExportTask";
import { useWebPagePreview } from "~/hooks/export/useWebPagePreview";
import { openUpgradeSheet } from "~/hooks/upgrade/upgradeSheet";
import { useIsPro } from "~/hooks/upgrade/useIsPro";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import type { Project, ScanContent } from "~/lib/database/records";
import { createWebPageExport } from "~/lib/export/createExports";
import { supportsPageEditing } from "~/lib/export/web-page/pageDocument";
import { useServices } from "~/services/ServicesContext";
import { mergeClasses } from "~/theme/mergeClasses";

import { ExportProgress } from "./ExportProgress";
import { ExportTaskFooter } from "./ExportTaskFooter";

const MIN_BOTTOM_PADDING = 16;
const MAX_ACTIONS_WIDTH = 420;
const SCREEN_MARGIN = 20;

interface WebPageViewProps {
  project: Project;
  content: ScanContent;
}

/** The exported page, live in a WebView, and the button that shares it. */
export function WebPageView({ project, content }: WebPageViewProps): ReactElement {
  const { t } = useTranslation("scanExport");
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { isShort, width } = useWindowLayout();
  const fold = useFold();
  const isPro = useIsPro();
  const options = useExportOptions();
  const { html, builtFraction, error, retry } = useWebPagePreview(project, content);
  const task = useExportTask();
  const isFloorPlan = supportsPageEditing(content.scan);

  const header = (
    <AppHeader overline={t("html.preview")} title={t("format.html")} onBack={goBack} />
  );
  if (error) {
    return (
      <Screen hasGrid>
        {header}
        <ErrorState error={error} message={t("html.loadFailed")} onRetry={retry} />
      </Screen>
    );
  }

  function sharePage(): void {
    task.start((progress) =>
      createWebPageExport(services, { project, content, isPro, progress }, options),
    );
  }

  const actions =
    html === undefined ? (
      <ExportProgress label={t("html.loading")} fraction={builtFraction} onCancel={goBack} />
    ) : (
      <ExportTaskFooter task={task} format="html">
        <View className={isShort ? "gap-2.5" : "flex-row items-center gap-2.5"}>
          {isFloorPlan && isPro && (
            <Text variant="caption" className="shrink">
              {t("html.editNote")}
            </Text>
          )}
          {isFloorPlan && !isPro && (
            <Button
              variant="secondary"
              icon="lock-open-outline"
              label={t("html.unlock")}
              className="shrink grow"
              onPress={() => openUpgradeSheet("webEditing")}
            />
          )}
          <Button
            label={t("share")}
            isBusy={task.state.status === "sharing"}
            className="grow"
            onPress={sharePage}
          />
        </View>
      </ExportTaskFooter>
    );
  const maxActionsWidth =
    fold?.orientation === "vertical"
      ? width - fold.offset - fold.thickness - 2 * SCREEN_MARGIN
      : MAX_ACTIONS_WIDTH;

  return (
    <Screen hasGrid>
      {header}
      <View
        className={mergeClasses("flex-1 gap-3", isShort && "flex-row px-5")}
        style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
      >
        <View
          className={mergeClasses(
            "flex-1 overflow-hidden rounded-lg border border-border-strong bg-background",
            !isShort && "mx-2.5",
          )}
        >
          {html === undefined ? (
            <Skeleton className="flex-1" />
          ) : (
            <services.HtmlPreview html={html} accessibilityLabel={t("html.previewLabel")} />
          )}
        </View>
        <View className={isShort ? "w-48 justify-end" : "items-end px-5"}>
          <View className="w-full" style={{ maxWidth: maxActionsWidth }}>
            {actions}
          </View>
        </View>
      </View>
    </Screen>
  );
}
