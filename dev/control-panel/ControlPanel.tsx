import { reloadAppAsync } from "expo";
import { useState, type ReactElement } from "react";
import { Pressable, ScrollView, View } from "react-native";

import { Button } from "~/components/ui/Button";
import { IconButton } from "~/components/ui/IconButton";
import { Text } from "~/components/ui/Text";
import type { Database } from "~/services/database";
import { ThemeProvider } from "~/theme/ThemeProvider";

import { ArSection } from "./ArSection";
import type { ControlSectionProps } from "./controls";
import { DeviceSection } from "./DeviceSection";
import { SignalSection } from "./SignalSection";
import { StoreSection } from "./StoreSection";

/** The launch that follows deletes the files, since no scan owns them any more. */
async function resetToFreshInstall(database: Database): Promise<void> {
  await database.execute(
    `DELETE FROM projects; DELETE FROM speedResults; DELETE FROM counters; DELETE FROM settings;
     UPDATE entitlement SET pro = 0;`,
  );
  await reloadAppAsync();
}

export function ControlPanel(props: ControlSectionProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open the control panel"
        className="absolute right-0 top-[38%] h-14 w-4 items-end justify-center"
        onPress={() => setIsOpen(true)}
      >
        <View className="h-12 w-2 rounded-l-sm bg-fuchsia-500/70" />
      </Pressable>
    );
  }
  return (
    <View className="absolute bottom-[15%] right-0 top-[8%] w-[300px] overflow-hidden rounded-l-lg">
      <ThemeProvider scheme="dark">
        <View className="flex-row items-center justify-between bg-surface-raised py-1 pl-4 pr-2">
          <Text variant="heading">Control panel</Text>
          <IconButton
            icon="close"
            accessibilityLabel="Close the control panel"
            onPress={() => setIsOpen(false)}
          />
        </View>
        <ScrollView className="bg-background" contentContainerClassName="gap-5 p-4">
          <SignalSection {...props} />
          <StoreSection {...props} />
          <ArSection {...props} />
          <DeviceSection {...props} />
          <Button
            variant="danger"
            label="Reset to a fresh install"
            onPress={() => void resetToFreshInstall(props.services.database)}
          />
        </ScrollView>
      </ThemeProvider>
    </View>
  );
}
