import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useStore } from "zustand";

import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { useArStatus } from "~/hooks/ar/arStatus";
import type { CaptureSession } from "~/lib/capture/captureSession";
import { formatNumber } from "~/lib/units/format";

/** The size of the growing cloud or ground, and where its points come from. */
export function PointCountCard({ session }: { session: CaptureSession }): ReactElement {
  const { t } = useTranslation("capture");
  const count = useStore(session.store, (state) => state.pointCount);
  const hasDepth = useArStatus((status) => status.hasDepth);
  const source = hasDepth === null ? "checking" : hasDepth ? "depth" : "cameraOnly";

  return (
    <View
      accessible
      className="min-w-[128px] items-end justify-between gap-1 rounded-md border border-border bg-surface/95 px-3 pb-3 pt-2.5"
    >
      <View className="items-end">
        <Text variant="figure" className="text-[24px] leading-[27px]">
          {formatNumber(count)}
        </Text>
        <Text variant="label">{t("points.label", { count })}</Text>
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon
          name={hasDepth ? "radar" : "camera-outline"}
          size={15}
          color={hasDepth ? "primary" : "textSecondary"}
        />
        <Text variant="caption" maxFontSizeMultiplier={1.15}>
          {t(`points.${source}`)}
        </Text>
      </View>
    </View>
  );
}
