import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { ListGroup } from "~/components/ui/ListRow";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Text } from "~/components/ui/Text";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import { listUnmatchedBssids } from "~/lib/floor-plan/accessPointAssignment";
import { addBssid } from "~/lib/floor-plan/accessPointNetworkId";
import { createSaveAccessPointEdit } from "~/lib/floor-plan/surveyEditFactories";
import { formatNumber } from "~/lib/units/format";

import { AccessPointChips } from "./AccessPointChips";

const INITIAL_ENTRY_COUNT = 3;

/** The BSSIDs that readings have and no access point does. One tap gives one to an access point. */
export function UnmatchedBssids({ session }: { session: SurveySession }): ReactElement | null {
  const { t } = useTranslation(["survey", "common"]);
  const { accessPoints, readings } = session.content;
  const entries = useMemo(
    () => listUnmatchedBssids(readings, accessPoints),
    [readings, accessPoints],
  );
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  if (entries.length === 0) return null;

  function assignBssid(bssid: string, apId: string): void {
    void session.editor.commitEdit((content) => {
      const accessPoint = content.accessPoints.find(({ id }) => id === apId);
      if (accessPoint === undefined) return null;
      return createSaveAccessPointEdit(content, {
        ...accessPoint,
        ...addBssid(accessPoint, bssid),
      });
    });
  }

  return (
    <View className="gap-2">
      <SectionHeader title={t("unmatched.title")} detail={formatNumber(entries.length)} />
      <Text variant="caption">
        {t(accessPoints.length > 0 ? "unmatched.message" : "unmatched.addFirst")}
      </Text>
      <ListGroup>
        {entries.slice(0, visibleCount).map(({ bssid, readingCount }) => (
          <View key={bssid} className="gap-1 py-2.5">
            <View
              accessible
              className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4"
            >
              <Text variant="strong">{bssid}</Text>
              <Text variant="caption">{t("common:readingCount", { count: readingCount })}</Text>
            </View>
            <AccessPointChips
              accessPoints={accessPoints}
              getAccessibilityLabel={({ name }) => t("unmatched.assign", { bssid, name })}
              onPress={({ id }) => assignBssid(bssid, id)}
            />
          </View>
        ))}
      </ListGroup>
      {entries.length > visibleCount && (
        <Button
          size="compact"
          variant="secondary"
          label={t("unmatched.showMore")}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </View>
  );
}
