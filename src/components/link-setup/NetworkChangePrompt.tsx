import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { ConfirmSheet } from "~/components/ui/ConfirmSheet";
import { Notice } from "~/components/ui/Notice";
import type { NetworkChangeGuard } from "~/hooks/signal/useNetworkChangeGuard";

interface NetworkChangePromptProps {
  guard: NetworkChangeGuard;
  className?: string;
}

/** Asks whether to count another network. After a refusal, a banner says why nothing is measured. */
export function NetworkChangePrompt({ guard, className }: NetworkChangePromptProps): ReactElement {
  const { t } = useTranslation("signal");
  const { uncountedSsid, isAsking, acceptNetwork, declineNetwork } = guard;

  // The name outlives the question, so that the sheet keeps its text while it closes.
  const [ssid, setSsid] = useState("");
  if (uncountedSsid !== null && uncountedSsid !== ssid) setSsid(uncountedSsid);

  return (
    <>
      {uncountedSsid !== null && !isAsking && (
        <Notice
          tone="warning"
          icon="wifi-alert"
          title={t("networkChange.waitingTitle")}
          message={t("networkChange.waitingMessage", { ssid })}
          className={className}
        >
          <Button
            size="compact"
            variant="secondary"
            label={t("networkChange.accept")}
            onPress={acceptNetwork}
          />
        </Notice>
      )}
      <ConfirmSheet
        isOpen={isAsking}
        title={t("networkChange.title")}
        message={t("networkChange.message", { ssid })}
        confirmLabel={t("networkChange.accept")}
        cancelLabel={t("networkChange.decline")}
        onConfirm={acceptNetwork}
        onClose={declineNetwork}
      />
    </>
  );
}
