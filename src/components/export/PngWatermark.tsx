import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { COLORS } from "~/theme/colors";

import { ScaledText } from "./ScaledText";

/** Lies over the lower right of its parent. `scale` is points per layout unit. */
export function PngWatermark({ scale }: { scale: number }): ReactElement {
  const { t } = useTranslation("scanExport");
  return (
    <View
      style={{
        position: "absolute",
        right: 16 * scale,
        bottom: 16 * scale,
        paddingHorizontal: 14 * scale,
        paddingVertical: 6 * scale,
        borderRadius: 10 * scale,
        backgroundColor: COLORS.dark.background,
        opacity: 0.78,
      }}
    >
      <ScaledText
        family="displayBold"
        size={18 * scale}
        color={COLORS.dark.text}
        style={{ letterSpacing: 1.6 * scale, textTransform: "uppercase" }}
      >
        {t("watermark")}
      </ScaledText>
    </View>
  );
}
