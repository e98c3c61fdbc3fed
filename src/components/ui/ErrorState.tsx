import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { isDiskFullError } from "~/lib/files/isDiskFullError";

import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  error: unknown;
  /** Replaces the general explanation. A full disk is always named as the cause. */
  message?: string;
  onRetry: () => void;
}

export function ErrorState({ error, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-outline"
      tone="danger"
      title={t("error.title")}
      message={isDiskFullError(error) ? t("error.diskFull") : (message ?? t("error.loadFailed"))}
      action={{ label: t("retry"), icon: "refresh", onPress: onRetry }}
    />
  );
}
