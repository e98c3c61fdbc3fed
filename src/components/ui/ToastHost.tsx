import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { hideToast, useToastStore } from "~/hooks/toast";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONE_STYLES } from "./tones";
import { Touchable } from "./Touchable";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const ICON_BY_TONE = {
  neutral: "information-outline",
  success: "check-circle-outline",
  danger: "alert-circle-outline",
} as const;

/** Shows the current toast below the header, where it covers neither that nor the bottom controls. */
export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (toast === null) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone === "danger" ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (toast === null) return null;
  const { message, action, tone = "neutral" } = toast;
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-5 items-center"
      style={{ top: insets.top + 68 }}
    >
      <Card
        role="status"
        pointerEvents={action ? "auto" : "none"}
        className="min-h-12 w-full max-w-[440px] flex-row items-center gap-2.5 border-border-strong bg-surface-raised px-4"
      >
        <Icon name={ICON_BY_TONE[tone]} color={TONE_STYLES[tone].color} />
        <Text variant="caption" className="flex-1 py-3 text-foreground">
          {message}
        </Text>
        {action && (
          <Touchable
            accessibilityLabel={action.label}
            className="min-h-11 min-w-11 items-center justify-center"
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <Text variant="control" className="uppercase text-primary-strong">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Card>
    </View>
  );
}
