import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccessPointMarker } from "~/components/map/MapMarkers";
import { Icon } from "~/components/ui/Icon";
import { ListGroup } from "~/components/ui/ListRow";
import { Notice } from "~/components/ui/Notice";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import type { ScanContent } from "~/lib/database/records";
import { countReadingsByAccessPoint } from "~/lib/floor-plan/accessPointAssignment";
import { formatNetworkId } from "~/lib/floor-plan/accessPointNetworkId";
import { formatNumber } from "~/lib/units/format";

import { ConnectedPicker } from "./ConnectedPicker";
import { UnmatchedBssids } from "./UnmatchedBssids";

interface AccessPointRowsProps {
  content: ScanContent;
  onEdit: (apId: string) => void;
}

function AccessPointRows({ content, onEdit }: AccessPointRowsProps): ReactElement {
  const { t } = useTranslation(["survey", "common"]);
  const { accessPoints, readings } = content;
  const countByApId = useMemo(() => countReadingsByAccessPoint(readings), [readings]);
  return (
    <ListGroup>
      {accessPoints.map((accessPoint) => {
        const { id, number, name } = accessPoint;
        const readingCount = t("common:readingCount", { count: countByApId.get(id) ?? 0 });
        const networkId = formatNetworkId(accessPoint) || t("accessPoints.noNetworkId");
        return (
          <Touchable
            key={id}
            accessibilityLabel={t("accessPoints.edit", { name, readingCount })}
            className="min-h-[54px] flex-row items-center gap-3 px-4 py-2.5"
            onPress={() => onEdit(id)}
          >
            <AccessPointMarker number={number} />
            <View className="flex-1">
              <View className="flex-row items-baseline gap-2">
                <Text variant="strong" numberOfLines={2} className="flex-1">
                  {name}
                </Text>
                <Text variant="caption">{readingCount}</Text>
              </View>
              <Text variant="caption" numberOfLines={2}>
                {networkId}
              </Text>
            </View>
            <Icon name="chevron-right" color="textTertiary" />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

interface AccessPointListProps {
  session: SurveySession;
  onEdit: (apId: string) => void;
}

/** What needs an answer comes first, because the list of access points can be long. */
export function AccessPointList({ session, onEdit }: AccessPointListProps): ReactElement {
  const { t } = useTranslation("survey");
  const { content } = session;
  if (content.accessPoints.length === 0) {
    return (
      <>
        <Notice icon="router-wireless" message={t("accessPoints.empty")} />
        <UnmatchedBssids session={session} />
      </>
    );
  }
  return (
    <>
      <ConnectedPicker session={session} />
      <UnmatchedBssids session={session} />
      <View className="gap-2">
        <SectionHeader
          title={t("accessPoints.onPlan")}
          detail={formatNumber(content.accessPoints.length)}
        />
        <AccessPointRows content={content} onEdit={onEdit} />
      </View>
    </>
  );
}
