import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconToggle } from "~/components/map/IconToggle";
import { Card } from "~/components/ui/Card";
import type { IconName } from "~/components/ui/Icon";
import { SlidingIndicator } from "~/components/ui/SlidingIndicator";
import { SURVEY_TOOLS, type SurveyTool } from "~/hooks/survey/useSurveySession";
import { useLayoutSize } from "~/hooks/useLayoutSize";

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
        {SURVEY_TOOLS.map((tool) => (
          <IconToggle
            key={tool}
            role="radio"
            icon={ICON_BY_TOOL[tool]}
            label={t(`tool.${tool}`)}
            isChecked={tool === selectedTool}
            isNarrow={isNarrow}
            className="min-h-[54px] flex-1"
            onPress={() => onChange(tool)}
          />
        ))}
      </View>
    </Card>
  );
}
