import type { VNode } from "preact";

import type { MapStatistics, WeakArea } from "~/lib/heatmap/mapStatistics";
import { getWeakAreaTexts } from "~/lib/heatmap/summaryText";
import { formatDbm } from "~/lib/units/format";

import { t, viewerT } from "../i18n";
import { openedDocument } from "../pageFile";
import { Notice, RowList, Section } from "../ui/blocks";
import { IconButton } from "../ui/buttons";
import { Icon } from "../ui/Icon";

const ICON_BY_SUGGESTION = { wired: "ethernet", mesh: "access-point-network" } as const;

export function SuggestionMarker({ kind }: { kind: keyof typeof ICON_BY_SUGGESTION }): VNode {
  return (
    <span className={`suggestion-marker ${kind}`}>
      <Icon name={ICON_BY_SUGGESTION[kind]} />
    </span>
  );
}

interface WeakAreaSectionProps {
  statistics: MapStatistics;
  onSelect: (weakArea: WeakArea) => void;
}

export function WeakAreaSection({ statistics, onSelect }: WeakAreaSectionProps): VNode {
  const rows = statistics.weakAreas.map((weakArea) => {
    const { title, detail } = getWeakAreaTexts(viewerT, weakArea, openedDocument.unitSystem);
    return {
      key: weakArea.number,
      marker: (
        <span aria-hidden className="number-marker weak">
          {weakArea.number}
        </span>
      ),
      title,
      caption: detail,
      onClick: () => onSelect(weakArea),
    };
  });
  return (
    <Section icon="wifi-strength-1-alert" title={t("viewer:weakArea.heading")}>
      {rows.length > 0 ? (
        <RowList rows={rows} />
      ) : (
        <Notice
          icon="check-circle-outline"
          tone="success"
          message={t("viewer:weakArea.none", { target: formatDbm(statistics.targetDbm) })}
        />
      )}
    </Section>
  );
}

interface WeakAreaCardProps {
  weakArea: WeakArea;
  weakAreas: readonly WeakArea[];
  onSelect: (weakArea: WeakArea | null) => void;
}

/** The weak area that the map has zoomed to, with both suggestions. */
export function WeakAreaCard({ weakArea, weakAreas, onSelect }: WeakAreaCardProps): VNode {
  const texts = getWeakAreaTexts(viewerT, weakArea, openedDocument.unitSystem);
  const { number } = weakArea;
  return (
    <div className="stack">
      <div className="row">
        <div className="grow" aria-live="polite">
          <p className="label" data-tone="danger">
            {t("viewer:weakArea.position", { number, total: weakAreas.length })}
          </p>
          <p className="heading">{texts.detail}</p>
        </div>
        {weakAreas.length > 1 && (
          <IconButton
            icon="chevron-right"
            label={t("viewer:weakArea.next")}
            onClick={() => onSelect(weakAreas[number % weakAreas.length]!)}
          />
        )}
        <IconButton
          icon="close"
          label={t("viewer:weakArea.close")}
          onClick={() => onSelect(null)}
        />
      </div>
      <p className="row">
        <SuggestionMarker kind="wired" />
        {texts.wiredSuggestion}
      </p>
      <p className="row">
        <SuggestionMarker kind="mesh" />
        {texts.meshSuggestion}
      </p>
    </div>
  );
}
