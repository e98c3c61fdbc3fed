import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Icon } from "~/components/ui/Icon";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { mergeClasses } from "~/theme/mergeClasses";

const SWIPE_DISTANCE = 12;

export interface ViewerPanelProps {
  /** One line about the result. Below the map it opens and closes `details`. */
  headline: ReactNode;
  /** A row of figures. */
  summary: ReactNode;
  controls: ReactNode;
  details: ReactNode;
  /** Takes the place of all but `details`, which stay below it where there is room. */
  replacement?: ReactNode;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

/** The panel where there is room for all of it: beside the map, or on its own half of a foldable. */
export function FullPanel({
  headline,
  summary,
  controls,
  details,
  replacement,
}: ViewerPanelProps): ReactElement {
  return (
    <ScrollView
      key={replacement ? "replacement" : "all"}
      contentContainerClassName={mergeClasses("grow gap-3 px-5 py-4", !details && "justify-center")}
    >
      {replacement ?? (
        <>
          {headline}
          {summary}
          {controls}
        </>
      )}
      {details ? <View className="h-px bg-border" /> : null}
      {details}
    </ScrollView>
  );
}

interface DockedPanelProps extends ViewerPanelProps {
  /** How the collapsed panel arranges the summary and the controls. */
  arrangement: "stacked" | "sideBySide" | "controlsOnly";
}

/** The panel below the map. It shows the controls when collapsed and the details when expanded. */
export function DockedPanel({
  headline,
  summary,
  controls,
  details,
  replacement,
  isExpanded,
  onExpandedChange,
  arrangement,
}: DockedPanelProps): ReactElement {
  const { t } = useTranslation("viewer");
  if (replacement) {
    return (
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="px-5 pb-2 pt-4">
        {replacement}
      </ScrollView>
    );
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationY }) => onExpandedChange(translationY < 0));
  const isSideBySide = arrangement === "sideBySide";

  return (
    <>
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false} className="select-none px-5 pb-1.5 pt-2">
          <View className="h-1 w-10 self-center rounded-full bg-border-strong" />
          <View className="min-h-11 flex-row items-center gap-2">
            <View className="flex-1">{headline}</View>
            <Touchable
              accessibilityLabel={t(isExpanded ? "panel.collapse" : "panel.expand")}
              aria-expanded={isExpanded}
              onPress={() => onExpandedChange(!isExpanded)}
              className="min-h-11 flex-row items-center gap-0.5 pl-2"
            >
              <Text variant="control" className="text-primary">
                {t("panel.details")}
              </Text>
              <Icon name={isExpanded ? "chevron-down" : "chevron-up"} color="primary" />
            </Touchable>
          </View>
        </View>
      </GestureDetector>
      {isExpanded ? (
        <ScrollView contentContainerClassName="gap-3 px-5 pb-4">
          {summary}
          {details}
        </ScrollView>
      ) : (
        <View className={isSideBySide ? "flex-row items-center" : "gap-1.5"}>
          {arrangement !== "controlsOnly" && (
            <View className={isSideBySide ? "w-[46%] pl-5" : "px-5"}>{summary}</View>
          )}
          <View className={mergeClasses("px-5", isSideBySide && "flex-1")}>{controls}</View>
        </View>
      )}
    </>
  );
}
