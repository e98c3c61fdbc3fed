import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { mergeClasses } from "~/theme/mergeClasses";

const SIDE_PANEL_WIDTH = 340;
const MIN_WIDTH_WITH_SIDE_PANEL = 560;

interface EditorLayoutProps {
  header: ReactNode;
  canvas: ReactNode;
  /** The panel's controls. They scroll when the keyboard leaves too little room. */
  children: ReactNode;
  /** Ends the panel and stays above the keyboard. */
  footer: ReactNode;
}

/** A canvas with a panel below or beside it. Both keep their place in the tree, and so their state. */
export function EditorLayout({
  header,
  canvas,
  children,
  footer,
}: EditorLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowLayout();
  const fold = useFold();
  const isPanelBeside = fold
    ? fold.orientation === "vertical"
    : width >= MIN_WIDTH_WITH_SIDE_PANEL && width > height;

  const foldEnd = fold ? fold.offset + fold.thickness : null;
  const sidePanelWidth =
    foldEnd === null ? Math.min(SIDE_PANEL_WIDTH, width / 2) : width - foldEnd - insets.right - 24;
  const panelStyle: ViewStyle = isPanelBeside
    ? { width: sidePanelWidth, marginBottom: Math.max(insets.bottom, 12), paddingBottom: 14 }
    : {
        paddingBottom: Math.max(insets.bottom, 14),
        height: foldEnd === null ? undefined : height - foldEnd,
      };

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen hasGrid>
        <View className={mergeClasses("flex-1", isPanelBeside && "flex-row")}>
          <View className="min-h-16 flex-1">
            {header}
            <View
              className="flex-1 overflow-hidden"
              style={{ marginBottom: isPanelBeside ? insets.bottom : 0 }}
            >
              {canvas}
            </View>
          </View>
          <View
            className={mergeClasses(
              "border border-border bg-surface",
              isPanelBeside ? "mx-3 mt-3 justify-center" : "shrink justify-end",
              isPanelBeside
                ? "rounded-lg"
                : "w-full max-w-[680px] self-center rounded-t-xl border-b-0",
            )}
            style={panelStyle}
          >
            <ScrollView
              className="shrink grow-0"
              contentContainerClassName="gap-2.5 px-5 pt-4"
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
            >
              {children}
            </ScrollView>
            <View className="flex-row items-center gap-3 px-5 pt-3">{footer}</View>
          </View>
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}
