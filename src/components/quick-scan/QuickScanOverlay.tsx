import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { TrackingHintBanner } from "~/components/ar/TrackingHintBanner";
import { HudPill } from "~/components/capture/HudPill";
import { SignalCard } from "~/components/capture/SignalCard";
import { FeedBanner } from "~/components/link-setup/FeedBanner";
import { goBack } from "~/components/navigation/goBack";
import { IconButton } from "~/components/ui/IconButton";
import { SegmentedControl } from "~/components/ui/SegmentedControl";
import { Text } from "~/components/ui/Text";
import { useArStatus } from "~/hooks/ar/arStatus";
import { useTrackingHint } from "~/hooks/ar/useTrackingHint";
import { useFeedStatus } from "~/hooks/signal/feed";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import type { ColorSettings } from "~/lib/database/records";
import { EFFECT_STYLES, type EffectStyle } from "~/lib/quick-scan/effectStyles";
import { mergeClasses } from "~/theme/mergeClasses";

import { SignalLegend } from "./SignalLegend";

const STYLE_ICONS = { lava: "fire", orbs: "creation", balls: "basketball" } as const;
const MARGIN = 16;
const MIN_WIDTH_WITH_STATUS = 360;
/** A lower window leaves out the caption, to keep the floor in view. */
const MIN_HEIGHT_WITH_CAPTION = 640;

interface QuickScanOverlayProps {
  effectStyle: EffectStyle;
  colorSettings: ColorSettings;
  onEffectStyleChange: (effectStyle: EffectStyle) => void;
  onClear: () => void;
}

/** One notice at a time. A stopped feed comes first, because nothing is painted without it. */
function StatusNotice(): ReactElement {
  // The effects lie on the floor, so looking down at them is no fault.
  const hint = useTrackingHint({ isPitchChecked: false });
  return useFeedStatus() === "live" ? <TrackingHintBanner hint={hint} /> : <FeedBanner />;
}

export function QuickScanOverlay({
  effectStyle,
  colorSettings,
  onEffectStyleChange,
  onClear,
}: QuickScanOverlayProps): ReactElement {
  const { t } = useTranslation(["quickScan", "common"]);
  const insets = useSafeAreaInsets();
  const { width, height, isShort } = useWindowLayout();
  const hasTwoColumns = useFold()?.orientation === "vertical" || isShort;
  const hasFailed = useArStatus((status) => status.hasFailed);

  return (
    <View
      pointerEvents="box-none"
      className="flex-1 gap-3"
      style={{
        paddingTop: insets.top + 8,
        paddingBottom: Math.max(insets.bottom, MARGIN),
        paddingLeft: insets.left + MARGIN,
        paddingRight: insets.right + MARGIN,
      }}
    >
      <View className="flex-row items-center gap-3">
        <IconButton icon="close" accessibilityLabel={t("common:close")} onPress={goBack} />
        <View className={mergeClasses("flex-1 flex-row", !hasTwoColumns && "justify-center")}>
          <HudPill
            tone="primary"
            label={t(width >= MIN_WIDTH_WITH_STATUS ? "status" : "common:mode.quickScan")}
          />
        </View>
        <IconButton
          icon="broom"
          accessibilityLabel={t("clear")}
          disabled={hasFailed}
          onPress={onClear}
        />
      </View>
      {!hasFailed && (
        <View
          className={mergeClasses(
            "flex-1 justify-between",
            hasTwoColumns ? "flex-row gap-10" : "gap-3",
          )}
        >
          <View className={mergeClasses("max-w-[420px] shrink gap-3", hasTwoColumns && "flex-1")}>
            <SignalCard className="self-start" />
            <ScrollView alwaysBounceVertical={false} className="shrink grow-0">
              <StatusNotice />
            </ScrollView>
          </View>
          <View
            className={mergeClasses(
              "gap-2.5 rounded-lg border border-border bg-surface/95 px-4 py-3",
              hasTwoColumns ? "max-w-[330px] flex-1 self-end" : "w-full max-w-[460px] self-center",
            )}
          >
            <SignalLegend colorSettings={colorSettings} />
            <SegmentedControl
              accessibilityLabel={t("styleLabel")}
              segments={EFFECT_STYLES.map((value) => ({
                value,
                label: t(`style.${value}.name`),
                icon: STYLE_ICONS[value],
              }))}
              value={effectStyle}
              onChange={onEffectStyleChange}
            />
            {height >= MIN_HEIGHT_WITH_CAPTION && (
              <Text variant="caption" maxFontSizeMultiplier={1.3} className="text-center">
                {t(`style.${effectStyle}.caption`)}
              </Text>
            )}
          </View>
        </View>
      )}
    </View>
  );
}
