import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { useFeedStatus } from "~/hooks/signal/feed";
import { useStartFeed } from "~/hooks/signal/useStartFeed";
import { useServices } from "~/services/ServicesContext";

import { LinkStatusCard } from "./LinkStatusCard";

const FIRST_SAMPLE_TIMEOUT_MS = 8000;

interface LinkSetupActionsProps {
  onContinue: () => void;
  /** Called when starting the feed has brought no sample in time. */
  onTimeout: () => void;
}

/** The feed's status, with the one action that it calls for. */
export function LinkSetupActions({ onContinue, onTimeout }: LinkSetupActionsProps): ReactElement {
  const { t } = useTranslation(["signal", "common"]);
  const { driver } = useServices().signalSource;
  const status = useFeedStatus();
  const startFeed = useStartFeed();
  const [isStarting, setIsStarting] = useState(false);
  if (isStarting && status === "live") setIsStarting(false);

  useEffect(() => {
    if (!isStarting) return;
    const timer = setTimeout(() => {
      setIsStarting(false);
      onTimeout();
    }, FIRST_SAMPLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isStarting, onTimeout]);

  return (
    <View className="gap-2.5">
      <LinkStatusCard />
      {status === "live" ? (
        <Button label={t("common:continue")} onPress={onContinue} />
      ) : (
        <Button
          variant={status === "unlinked" ? "secondary" : "primary"}
          icon="play"
          label={status === "unlinked" ? t(`${driver.kind}.run`) : t("restart")}
          onPress={() => {
            setIsStarting(true);
            startFeed();
          }}
        />
      )}
    </View>
  );
}
