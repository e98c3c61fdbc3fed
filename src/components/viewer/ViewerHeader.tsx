import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppHeader } from "~/components/navigation/AppHeader";
import { goBack } from "~/components/navigation/goBack";
import { Button, type ButtonProps } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";
import { useProjectName } from "~/hooks/map/useProjectName";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import type { Scan } from "~/lib/database/records";

const MIN_WIDTH_WITH_EXPORT_LABEL = 380;
export const MIN_WIDTH_WITH_SECONDARY_ACTION = 600;

export interface ViewerHeaderProps {
  scan: Scan;
  /** In the hub's detail pane there is no back button, and the hub names the project. */
  isEmbedded: boolean;
  onExport: () => void;
  /** Shown only where it fits, so it must also be offered elsewhere. */
  secondaryAction?: ButtonProps;
}

export function ViewerHeader({
  scan,
  isEmbedded,
  onExport,
  secondaryAction,
}: ViewerHeaderProps): ReactElement {
  const { t } = useTranslation(["viewer", "common"]);
  const [size, handleLayout] = useLayoutSize();
  const projectName = useProjectName(scan.projectId);
  const width = size?.width ?? MIN_WIDTH_WITH_EXPORT_LABEL;
  const contextLabel = isEmbedded ? t(`common:mode.${scan.mode}`) : (projectName ?? " ");

  return (
    <View onLayout={handleLayout}>
      <AppHeader
        overline={scan.isExample ? t("example.label") : contextLabel}
        title={scan.name}
        onBack={isEmbedded ? undefined : goBack}
      >
        {secondaryAction && width >= MIN_WIDTH_WITH_SECONDARY_ACTION && (
          <Button variant="secondary" size="compact" {...secondaryAction} />
        )}
        {width >= MIN_WIDTH_WITH_EXPORT_LABEL ? (
          <Button size="compact" icon="export-variant" label={t("export")} onPress={onExport} />
        ) : (
          <IconButton
            isSelected
            aria-selected={undefined}
            icon="export-variant"
            accessibilityLabel={t("export")}
            onPress={() => onExport()}
          />
        )}
      </AppHeader>
    </View>
  );
}
