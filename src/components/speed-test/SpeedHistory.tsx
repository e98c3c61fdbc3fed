import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "~/components/ui/Button";
import { Card } from "~/components/ui/Card";
import { EmptyState } from "~/components/ui/EmptyState";
import { ErrorState } from "~/components/ui/ErrorState";
import { Icon } from "~/components/ui/Icon";
import { ListGroup } from "~/components/ui/ListRow";
import { SectionHeader } from "~/components/ui/SectionHeader";
import { Skeleton } from "~/components/ui/Skeleton";
import {
  useAddSpeedResult,
  useDeleteSpeedResult,
  useSpeedResults,
} from "~/hooks/speed-test/speedResults";
import { showToast } from "~/hooks/toast";
import { useWindowLayout } from "~/hooks/useWindowLayout";

import { SpeedResultRow } from "./SpeedResultRow";

const PAGE_SIZE = 20;

/** Memoized, because the screen around it re-renders five times a second during a test. */
export const SpeedHistory = memo(function SpeedHistory(): ReactElement {
  const { t } = useTranslation(["speedTest", "common"]);
  const { data: results, error, isPending, refetch } = useSpeedResults();
  const { isMedium } = useWindowLayout();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const addSpeedResult = useAddSpeedResult();
  const deleteSpeedResult = useDeleteSpeedResult((result) =>
    showToast({
      message: t("history.deleted"),
      action: { label: t("common:undo"), onPress: () => addSpeedResult(result) },
    }),
  );
  const resultCount = results?.length ?? 0;

  return (
    <View className="grow gap-2">
      <SectionHeader
        icon="history"
        title={t("history.title")}
        detail={resultCount > 0 ? t("history.resultCount", { count: resultCount }) : undefined}
      />
      {isPending && <Skeleton className="h-[140px]" />}
      {error && <ErrorState error={error} onRetry={() => void refetch()} />}
      {results?.length === 0 && (
        <Card className="grow">
          <EmptyState
            illustration={
              isMedium ? undefined : <Icon name="speedometer" size={30} color="primary" />
            }
            icon="speedometer"
            title={t("history.emptyTitle")}
            message={t("history.emptyMessage")}
          />
        </Card>
      )}
      {resultCount > 0 && (
        <ListGroup>
          {results?.slice(0, visibleCount).map((result) => (
            <SpeedResultRow
              key={result.id}
              result={result}
              onDelete={() => deleteSpeedResult(result)}
            />
          ))}
        </ListGroup>
      )}
      {resultCount > visibleCount && (
        <Button
          variant="secondary"
          label={t("history.showOlder")}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
});
