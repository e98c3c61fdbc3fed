import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { Text } from "~/components/ui/Text";
import { useFreshSample } from "~/hooks/signal/feed";
import type { SurveySession } from "~/hooks/survey/useSurveySession";
import { matchAccessPoint } from "~/lib/floor-plan/accessPointAssignment";

import { AccessPointChips } from "./AccessPointChips";

/** Asks which access point the phone is on. It renders nothing while a network ID answers that. */
export function ConnectedPicker({ session }: { session: SurveySession }): ReactElement | null {
  const { t } = useTranslation("survey");
  const { content, connectedPick, pickAccessPoint } = session;
  const sample = useFreshSample();
  if (sample === null || matchAccessPoint(content.accessPoints, sample)) return null;
  return (
    <Card className="gap-1.5 bg-surface-raised pb-2 pt-3">
      <View className="px-4">
        <Text variant="strong">{t("connected.title")}</Text>
        <Text variant="caption">{t("connected.message")}</Text>
      </View>
      <AccessPointChips
        accessPoints={content.accessPoints}
        selectedId={connectedPick?.apId}
        getAccessibilityLabel={({ name }) => t("connected.pick", { name })}
        onPress={({ id }) => pickAccessPoint(id === connectedPick?.apId ? null : id)}
      />
    </Card>
  );
}
