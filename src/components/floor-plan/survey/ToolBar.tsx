import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { Icon, type IconName } from "~/components/ui/Icon";
import { SlidingIndicator } from "~/components/ui/SlidingIndicator";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import { SURVEY_TOOLS, type SurveyTool } from "~/hooks/survey/useSurveySession";
import { useLayoutSize } from "~/hooks/useLayoutSize";
import { mergeClasses } from "~/theme/mergeClasses";

const NARROW_ITEM_WIDTH = 52;

const ICON_BY_TOOL: Record<SurveyTool, IconName> = {
  measure: "gesture-tap",
  accessPoint: "access-point-plus",
  photo: "camera-outline",
  noWifi: "wifi-off",
  edit: "cursor-move",
  ruler: "ruler",
};

interface ToolBarProps {
  tool: SurveyTool;
  onChange: (tool: SurveyTool) => void;
}

/** Six tools do not fit a segmented control, so each has its icon above its label. */
export function ToolBar({ tool: selectedTool, onChange }: ToolBarProps): ReactElement {
  const { t } = useTranslation("survey");
  const [size, handleLayout] = useLayoutSize();
  const itemWidth = (size?.width ?? 0) / SURVEY_TOOLS.length;
  const isNarrow = size !== null && itemWidth < NARROW_ITEM_WIDTH;
  return (
    <Card className="bg-surface-raised px-1">
      <View role="radiogroup" aria-label={t("tools")} className="flex-row" onLayout={handleLayout}>
        {size && (
          <SlidingIndicator
            selectedIndex={SURVEY_TOOLS.indexOf(selectedTool)}
            itemWidth={itemWidth}
            className="my-1 rounded-[12px]"
          />
        )}
        {SURVEY_TOOLS.map((tool) => {
          const isSelected = tool === selectedTool;
          return (
            <Touchable
              key={tool}
              role="radio"
              accessibilityLabel={t(`tool.${tool}`)}
              aria-checked={isSelected}
              onPress={() => onChange(tool)}
              className="min-h-[54px] flex-1 items-center justify-center"
            >
              <Icon
                name={ICON_BY_TOOL[tool]}
                color={isSelected ? "primaryStrong" : "textSecondary"}
              />
              <Text
                variant="control"
                numberOfLines={1}
                adjustsFontSizeToFit
                className={mergeClasses(
                  "tracking-normal",
                  isNarrow ? "text-[10px] leading-[15px]" : "text-[11px] leading-[15px]",
                  isSelected ? "text-primary-strong" : "text-secondary",
                )}
              >
                {t(`tool.${tool}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}
