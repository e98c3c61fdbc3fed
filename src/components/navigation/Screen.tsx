import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GridBackground } from "~/components/ui/GridBackground";

interface ScreenProps {
  hasGrid?: boolean;
  children: ReactNode;
}

/** Keeps its children clear of the top and side insets. What ends the screen pads the bottom. */
export function Screen({ hasGrid = false, children }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background">
      {hasGrid && <GridBackground />}
      <View
        className="flex-1"
        style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        {children}
      </View>
    </View>
  );
}

interface ScrollScreenProps {
  header: ReactNode;
  children: ReactNode;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Ends the screen, below the scrolling content. It brings its own margins. */
  banner?: ReactNode;
}

/** A screen with one scrolling column of readable width. */
export function ScrollScreen({
  header,
  children,
  footer,
  banner,
}: ScrollScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen>
        <View className="w-full max-w-[680px] self-center">{header}</View>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
          <View
            className="w-full max-w-[680px] grow gap-4 self-center px-5 pt-2"
            style={{ paddingBottom: 36 + (footer ? 0 : insets.bottom) }}
          >
            {children}
          </View>
        </ScrollView>
        {banner}
        {footer ? (
          <View
            className="w-full max-w-[680px] gap-2.5 self-center px-5 pt-3"
            style={{ paddingBottom: Math.max(insets.bottom, 16) }}
          >
            {footer}
          </View>
        ) : null}
      </Screen>
    </KeyboardAvoidingView>
  );
}
