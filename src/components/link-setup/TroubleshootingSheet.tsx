import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Sheet } from "~/components/ui/Sheet";
import { useServices } from "~/services/ServicesContext";

const TIPS_BY_DRIVER_KIND = {
  shortcut: [
    { key: "shortcut.tips.name", icon: "form-textbox" },
    { key: "shortcut.tips.permission", icon: "shield-check-outline" },
    { key: "shortcut.tips.order", icon: "repeat" },
    { key: "shortcut.tips.version", icon: "cellphone-arrow-down" },
  ],
  polling: [
    { key: "polling.tips.switch", icon: "toggle-switch-outline" },
    { key: "polling.tips.unit", icon: "numeric" },
    { key: "polling.tips.time", icon: "clock-outline" },
  ],
} as const;

interface TroubleshootingSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TroubleshootingSheet({ isOpen, onClose }: TroubleshootingSheetProps): ReactElement {
  const { t } = useTranslation("signal");
  const { driver } = useServices().signalSource;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t("setup.helpTitle")}>
      <ListGroup>
        <ListRow
          icon="wifi"
          title={t("setup.wifiTip.title")}
          description={t("setup.wifiTip.detail")}
        />
        {TIPS_BY_DRIVER_KIND[driver.kind].map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`${key}.title`)}
            description={t(`${key}.detail`)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
