import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Icon, type IconName } from "~/components/ui/Icon";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import type { CaptureMode } from "~/lib/capture/captureState";

const TIP_ICONS = {
  holdUp: "cellphone",
  walkSlowly: "walk",
  oneFloor: "stairs",
  sweep: "cube-scan",
  texture: "lightbulb-on-outline",
  aimAtGround: "terrain",
  lanes: "swap-vertical-variant",
  photos: "camera-outline",
} as const satisfies Record<string, IconName>;

const TIPS_BY_MODE: Record<CaptureMode, (keyof typeof TIP_ICONS)[]> = {
  heatmap: ["holdUp", "walkSlowly", "oneFloor", "photos"],
  scan3d: ["sweep", "walkSlowly", "texture", "photos"],
  terrain: ["aimAtGround", "lanes", "walkSlowly", "photos"],
};

interface CaptureTipsSheetProps {
  mode: CaptureMode;
  isOpen: boolean;
  onClose: () => void;
}

export function CaptureTipsSheet({ mode, isOpen, onClose }: CaptureTipsSheetProps): ReactElement {
  const { t } = useTranslation(["capture", "common"]);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      overline={t(`common:mode.${mode}`)}
      title={t("tips.title")}
      footer={<Button label={t("tips.done")} onPress={onClose} />}
    >
      {TIPS_BY_MODE[mode].map((tip) => (
        <View key={tip} accessible className="flex-row items-center gap-3.5 py-0.5">
          <View className="h-12 w-12 items-center justify-center rounded-md border border-border bg-surface-raised">
            <Icon name={TIP_ICONS[tip]} size={24} color="primary" />
          </View>
          <View className="flex-1">
            <Text variant="strong">{t(`tips.${tip}.title`)}</Text>
            <Text variant="caption">{t(`tips.${tip}.message`)}</Text>
          </View>
        </View>
      ))}
    </Sheet>
  );
}
