import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "~/components/navigation/Screen";
import { useFold, useWindowLayout } from "~/hooks/useWindowLayout";
import { mergeClasses } from "~/theme/mergeClasses";

const SIDE_PANE_WIDTH = 344;
const MIN_WIDTH_WITH_SIDE_PANE = 560;
const PANEL_SPACING = 12;
/** A window that the keyboard has shortened leaves less than this below a horizontal fold. */
const MIN_HEIGHT_BELOW_FOLD = 240;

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
  const windowFold = useFold();
  const isFoldTooLow =
    windowFold?.orientation === "horizontal" && height - windowFold.offset < MIN_HEIGHT_BELOW_FOLD;
  const fold = isFoldTooLow ? null : windowFold;
  const foldEnd = fold && fold.offset + fold.thickness;
  const isPanelBeside = fold
    ? fold.orientation === "vertical"
    : width >= MIN_WIDTH_WITH_SIDE_PANE && width > height;
  const isPanelDocked = !isPanelBeside && fold === null;
  const bottomSpacing = Math.max(insets.bottom, PANEL_SPACING);

  const paneSize = isPanelBeside
    ? { width: foldEnd === null ? SIDE_PANE_WIDTH : width - foldEnd - insets.right }
    : { height: foldEnd === null ? undefined : height - foldEnd };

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
            className="shrink items-center justify-center"
            style={[
              paneSize,
              !isPanelDocked && { padding: PANEL_SPACING, paddingBottom: bottomSpacing },
            ]}
          >
            <View
              className={mergeClasses(
                "w-full max-w-[680px] shrink border border-border bg-surface",
                isPanelDocked ? "rounded-t-xl border-b-0" : "rounded-lg",
              )}
              style={{ paddingBottom: isPanelDocked ? bottomSpacing : PANEL_SPACING }}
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
        </View>
      </Screen>
    </KeyboardAvoidingView>
  );
}
