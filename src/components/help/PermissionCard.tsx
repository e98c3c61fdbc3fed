import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "~/components/ui/Badge";
import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { usePermission } from "~/hooks/usePermission";
import type { PermissionName } from "~/services/permissions";
import { useServices } from "~/services/ServicesContext";

const ICONS = { camera: "camera-outline", location: "map-marker-outline" } as const;
const STATUS_TONES = {
  granted: "success",
  denied: "warning",
  blocked: "warning",
  undetermined: "neutral",
} as const;

export function PermissionCard({ name }: { name: PermissionName }): ReactElement {
  const { t } = useTranslation(["help", "common"]);
  const { permissions } = useServices();
  const { status, request } = usePermission(name);
  const title = t(`permissions.${name}.title`);

  return (
    <Card className="gap-2.5 p-4">
      <View accessible className="flex-row items-center gap-3">
        <Icon name={ICONS[name]} size={24} color="primary" />
        <Text variant="heading" className="flex-1">
          {title}
        </Text>
        {status && <Badge label={t(`permissions.status.${status}`)} tone={STATUS_TONES[status]} />}
      </View>
      <Text variant="caption">{t(`permissions.${name}.message`)}</Text>
      {status === "undetermined" || status === "denied" ? (
        <Button
          size="compact"
          label={t("permissions.allow")}
          accessibilityLabel={t("permissions.allowLabel", { name: title })}
          onPress={() => void request()}
        />
      ) : (
        <Button
          size="compact"
          variant="secondary"
          icon="open-in-new"
          label={t("common:openSettings")}
          accessibilityLabel={t("permissions.settingsLabel", { name: title })}
          onPress={() => void permissions.openSystemSettings()}
        />
      )}
    </Card>
  );
}
