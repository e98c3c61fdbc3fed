import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/Notice";
import { useFailureMessage } from "~/hooks/speed-test/useFailureMessage";
import type { SpeedTestState } from "~/hooks/speed-test/useSpeedTest";

interface SpeedTestNoticeProps {
  state: SpeedTestState;
  isOffline: boolean;
  hasServer: boolean;
}

/** Says why a test cannot run, or why the last one failed. */
export function SpeedTestNotice({
  state,
  isOffline,
  hasServer,
}: SpeedTestNoticeProps): ReactElement | null {
  const { t } = useTranslation("speedTest");
  const failureMessage = useFailureMessage(state.status === "failed" ? state.error : null);
  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t("offline.title")}
        message={t("offline.message")}
      />
    );
  }
  if (!hasServer) {
    return (
      <Notice
        tone="primary"
        icon="server-network"
        title={t("noServer.title")}
        message={t("noServer.message")}
      />
    );
  }
  if (failureMessage === null) return null;
  return (
    <Notice tone="danger" icon="alert-outline" title={t("failedTitle")} message={failureMessage} />
  );
}
