import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AccessPointMarker } from "~/components/map/MapMarkers";
import { Button } from "~/components/ui/Button";
import { Icon } from "~/components/ui/Icon";
import { ListGroup } from "~/components/ui/ListRow";
import { Sheet } from "~/components/ui/Sheet";
import { Text } from "~/components/ui/Text";
import { Touchable } from "~/components/ui/Touchable";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import type { ScanContent } from "~/lib/database/records";
import { countReadingsByAccessPoint } from "~/lib/floor-plan/accessPointAssignment";
import { formatNetworkId } from "~/lib/floor-plan/accessPointNetworkId";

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
              <Text variant="strong" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" numberOfLines={2}>
                {`${readingCount} · ${networkId}`}
              </Text>
            </View>
            <Icon name="chevron-right" color="textTertiary" />
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

interface AccessPointListSheetProps {
  session: SurveySession;
  isOpen: boolean;
  onEdit: (apId: string) => void;
  onClose: () => void;
}

export function AccessPointListSheet({
  session,
  isOpen,
  onEdit,
  onClose,
}: AccessPointListSheetProps): ReactElement {
  const { t } = useTranslation("survey");
  const { content, setTool } = session;
  const hasAccessPoints = content.accessPoints.length > 0;

  function startAdding(): void {
    setTool("accessPoint");
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t("accessPoints.title")}
      footer={
        <Button
          variant={hasAccessPoints ? "secondary" : "primary"}
          icon="access-point-plus"
          label={t("accessPoint.addTitle")}
          onPress={startAdding}
        />
      }
    >
      {hasAccessPoints ? (
        <>
          <ConnectedPicker session={session} />
          <AccessPointRows content={content} onEdit={onEdit} />
        </>
      ) : (
        <Text className="text-secondary">{t("accessPoints.empty")}</Text>
      )}
      <UnmatchedBssids session={session} />
    </Sheet>
  );
}
