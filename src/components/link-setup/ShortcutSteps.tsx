import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "~/components/ui/Icon";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Text } from "~/components/ui/Text";
import type { signal } from "~/locales/en/signal";

import { CopyableText } from "./CopyableText";
import { ShortcutAction } from "./ShortcutAction";

interface Step {
  id: keyof typeof signal.shortcut.steps;
  actions: { id: keyof typeof signal.shortcut.actions; icon: IconName; isNested?: boolean }[];
}

const STEPS: Step[] = [
  { id: "name", actions: [] },
  { id: "open", actions: [{ id: "open", icon: "open-in-app" }] },
  { id: "repeat", actions: [{ id: "repeat", icon: "repeat" }] },
  {
    id: "details",
    actions: [
      { id: "rssi", icon: "wifi" },
      { id: "ssid", icon: "wifi" },
      { id: "bssid", icon: "wifi" },
    ],
  },
  { id: "report", actions: [{ id: "report", icon: "radar" }] },
  {
    id: "stop",
    actions: [
      { id: "condition", icon: "call-split" },
      { id: "stop", icon: "stop", isNested: true },
    ],
  },
  { id: "wait", actions: [{ id: "wait", icon: "timer-outline" }] },
];

export function ShortcutSteps(): ReactElement {
  const { t } = useTranslation("signal");
  return (
    <View className="gap-3">
      <SectionHeader
        icon="format-list-numbered"
        title={t("shortcut.stepsTitle", { stepCount: STEPS.length })}
      />
      <Text variant="caption">{t("shortcut.editorHint")}</Text>
      {STEPS.map(({ id, actions }, index) => (
        <View key={id} className="flex-row gap-3">
          <View className="items-center gap-2">
            <View className="min-h-7 min-w-7 items-center justify-center rounded-full border border-primary bg-surface">
              <Text variant="control" className="text-primary-strong">
                {index + 1}
              </Text>
            </View>
            <View className="w-px flex-1 bg-border" />
          </View>
          <View className="flex-1 gap-1.5 py-1">
            <Text variant="strong">{t(`shortcut.steps.${id}.title`)}</Text>
            <Text variant="caption">{t(`shortcut.steps.${id}.detail`)}</Text>
            {id === "name" && (
              <CopyableText text={t("shortcut.name")} copyLabel={t("shortcut.copyName")} />
            )}
            {actions.map((action) => (
              <ShortcutAction
                key={action.id}
                icon={action.icon}
                isNested={action.isNested}
                summary={t(`shortcut.actions.${action.id}`)}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
