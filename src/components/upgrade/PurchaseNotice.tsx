import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/Notice";
import type { PurchaseState } from "~/hooks/upgrade/usePurchase";

const NOTICE_STYLES = {
  working: { tone: "primary", icon: "storefront-outline" },
  timedOut: { tone: "warning", icon: "timer-sand" },
  cancelled: { tone: "neutral", icon: "close-circle-outline" },
  pending: { tone: "primary", icon: "clock-outline" },
  nothingToRestore: { tone: "neutral", icon: "account-question-outline" },
} as const;

export function PurchaseNotice({ state }: { state: PurchaseState }): ReactElement | null {
  const { t } = useTranslation("upgrade");
  if (state.status === "refused") {
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={t("refused.title")}
        message={t(`refused.${state.reason}`)}
      />
    );
  }
  if (state.status === "idle" || state.status === "purchased") return null;
  return (
    <Notice
      {...NOTICE_STYLES[state.status]}
      title={t(`status.${state.status}.title`)}
      message={t(`status.${state.status}.message`)}
    />
  );
}
