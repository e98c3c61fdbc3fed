import { type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useOpenSheetRegistration } from "~/hooks/openSheets";
import { useAndroidBackButton } from "~/hooks/useAndroidBackButton";
import { useIsKeyboardVisible } from "~/hooks/useIsKeyboardVisible";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { mergeClasses } from "~/theme/mergeClasses";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { useSheetMotion } from "./useSheetMotion";

export interface SheetProps {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a drag down and Android's back button. */
  onClose: () => void;
  title: string;
  overline?: string;
  /** Scrolls when it does not fit. */
  children?: ReactNode;
  /** Stays visible below the children and above the keyboard. */
  footer?: ReactNode;
}

export function SheetPanel({
  isOpen,
  onClose,
  title,
  overline,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isMedium: isDialog, isShort } = useWindowLayout();
  const fold = useFold();
  const { fadeStyle, slideStyle, dragGesture } = useSheetMotion(
    isOpen,
    isDialog ? 24 : 320,
    onClose,
  );
  const isTopmost = useOpenSheetRegistration(isOpen);

  useAndroidBackButton(isOpen, onClose);
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isKeyboardVisible ? 0 : insets.bottom;
  // Above a landscape phone's keyboard there is room for one field and the footer only.
  const isHeaderHidden = isShort && isKeyboardVisible;

  // On an unfolded foldable the dialog keeps to the second half, so that no control lies on the fold.
  const foldEnd = fold ? fold.offset + fold.thickness : 0;
  const margins = {
    paddingTop: Math.max(insets.top, fold?.orientation === "horizontal" ? foldEnd : 0) + 12,
    paddingLeft:
      Math.max(insets.left, fold?.orientation === "vertical" ? foldEnd : 0) + (isDialog ? 12 : 0),
    paddingRight: insets.right + (isDialog ? 12 : 0),
    paddingBottom: isDialog ? Math.max(bottomInset, 12) : 0,
  };

  return (
    <Animated.View
      aria-hidden={!isTopmost}
      style={[StyleSheet.absoluteFill, { pointerEvents: isOpen ? "auto" : "none" }, fadeStyle]}
    >
      <View className="absolute inset-0 bg-black/60" />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          className={mergeClasses(
            "flex-1 items-center",
            isDialog ? "justify-center" : "justify-end",
          )}
          style={margins}
        >
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0" onPress={onClose} />
          <Animated.View
            style={[
              styles.panel,
              { maxWidth: isShort ? 620 : isDialog ? 480 : undefined },
              slideStyle,
            ]}
          >
            <View
              role="dialog"
              aria-modal
              aria-label={title}
              onAccessibilityEscape={onClose}
              className={mergeClasses(
                "shrink border border-border bg-surface",
                isDialog ? "rounded-xl" : "rounded-t-xl border-b-0",
                isHeaderHidden && "pt-2",
              )}
              style={{ paddingBottom: isDialog ? 16 : Math.max(bottomInset, 16) }}
            >
              {!isHeaderHidden && (
                <GestureDetector gesture={dragGesture}>
                  <View
                    collapsable={false}
                    className={mergeClasses("px-5 pb-2", isDialog ? "pt-4" : "pt-2.5")}
                  >
                    {!isDialog && (
                      <View className="mb-2.5 h-1 w-10 self-center rounded-full bg-border-strong" />
                    )}
                    <View className="flex-row items-center gap-3">
                      <View className="flex-1">
                        {overline ? (
                          <Text variant="overline" numberOfLines={1}>
                            {overline}
                          </Text>
                        ) : null}
                        <Text role="heading" variant="heading" numberOfLines={3}>
                          {title}
                        </Text>
                      </View>
                      <IconButton icon="close" accessibilityLabel={t("close")} onPress={onClose} />
                    </View>
                  </View>
                </GestureDetector>
              )}
              <ScrollView
                className="shrink grow-0"
                contentContainerClassName="gap-3 px-5 py-1"
                keyboardShouldPersistTaps="handled"
                alwaysBounceVertical={false}
              >
                {children}
              </ScrollView>
              {footer ? <View className="gap-2.5 px-5 pt-3">{footer}</View> : null}
            </View>
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { width: "100%", flexShrink: 1 },
});
