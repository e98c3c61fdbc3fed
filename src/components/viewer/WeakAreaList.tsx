import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { Notice } from "~/components/ui/Notice";
import { useUnitSystem } from "~/hooks/useSettings";
import type { MapStatistics } from "~/lib/heatmap/mapStatistics";
import { getWeakAreaTexts } from "~/lib/heatmap/summaryText";
import { formatDbm } from "~/lib/units/format";

const INITIAL_ROW_COUNT = 4;
const ROWS_PER_PAGE = 20;

interface WeakAreaListProps {
  statistics: MapStatistics;
  onSelect: (number: number) => void;
}

export function WeakAreaList({
  statistics: { weakAreas, targetDbm },
  onSelect,
}: WeakAreaListProps): ReactElement {
  const { t } = useTranslation("viewer");
  const unitSystem = useUnitSystem();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (weakAreas.length === 0) {
    return (
      <Notice
        icon="check-circle-outline"
        tone="success"
        message={t("weakArea.none", { target: formatDbm(targetDbm) })}
      />
    );
  }
  return (
    <>
      <ListGroup>
        {weakAreas.slice(0, rowCount).map((weakArea) => {
          const { title, detail } = getWeakAreaTexts(t, weakArea, unitSystem);
          return (
            <ListRow
              key={weakArea.number}
              icon={weakArea.hasNoSignal ? "wifi-off" : "map-marker-alert-outline"}
              title={title}
              description={detail}
              onPress={() => onSelect(weakArea.number)}
            />
          );
        })}
      </ListGroup>
      {weakAreas.length > rowCount && (
        <Button
          variant="secondary"
          size="compact"
          label={t("weakArea.showMore")}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}
