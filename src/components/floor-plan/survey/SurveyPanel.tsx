import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "~/components/ui/Text";
import type { SurveySession } from "~/hooks/survey/useSurveySession";

import { LiveSignal } from "./LiveSignal";
import type { PanelDensity } from "./SurveyLayout";
import { SurveyStatistics } from "./SurveyStatistics";
import { ToolBar } from "./ToolBar";

interface SurveyPanelProps {
  session: SurveySession;
  density: PanelDensity;
}

export function SurveyPanel({ session, density }: SurveyPanelProps): ReactElement {
  const { t } = useTranslation("survey");
  const { content, map, tool, setTool, connectedPick } = session;
  const isRoomy = density === "roomy";
  const isCompact = density === "compact";
  return (
    <View className={isRoomy ? "gap-4 py-2" : isCompact ? "gap-1" : "gap-2"}>
      <LiveSignal
        accessPoints={content.accessPoints}
        connectedPick={connectedPick}
        isCompact={isCompact}
      />
      <SurveyStatistics statistics={map.statistics} isRoomy={isRoomy} />
      <ToolBar tool={tool} onChange={setTool} />
      {/* One line for every tool, so that a change of tool does not resize the map. */}
      <Text
        variant="caption"
        aria-live="polite"
        numberOfLines={isRoomy ? 2 : 1}
        maxFontSizeMultiplier={1.3}
        adjustsFontSizeToFit
        className="text-center"
      >
        {t(`toolHint.${tool}`)}
      </Text>
    </View>
  );
}
