import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ErrorState } from "~/components/ui/ErrorState";
import { Text } from "~/components/ui/Text";

import { ScrollScreen } from "./Screen";

interface RecoveryScreenProps {
  error: Error;
  retry: () => unknown;
}

/** Replaces the app after an unexpected error. The cause can be copied into a bug report. */
export function RecoveryScreen({ error, retry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollScreen header={null}>
      <ErrorState error={error} message={t("error.unexpected")} onRetry={() => void retry()} />
      <Text selectable variant="caption" numberOfLines={4} className="text-center text-tertiary">
        {error.message}
      </Text>
    </ScrollScreen>
  );
}
