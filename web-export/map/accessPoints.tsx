import type { VNode } from "preact";
import { useMemo } from "preact/hooks";

import type { AccessPoint, ScanContent } from "~/lib/database/records";
import { countReadingsByAccessPoint } from "~/lib/floor-plan/accessPointAssignment";
import type { MapDescription } from "~/lib/map/mapDescription";

import { t } from "../i18n";
import { RowList, Section } from "../ui/blocks";
import { Icon } from "../ui/Icon";

interface AccessPointFilterProps {
  description: MapDescription;
  onChange: (apId: string | null) => void;
}

/** A native list, which stays usable with a hundred access points. */
export function AccessPointFilter({ description, onChange }: AccessPointFilterProps): VNode | null {
  const { accessPoints, filter } = description;
  if (accessPoints.length === 0) return null;
  return (
    <label className="chip filter" data-active={filter !== null}>
      <Icon name="filter-variant" />
      <span>{filter ? t("filter.only", { name: filter.name }) : t("filter.all")}</span>
      <Icon name="chevron-down" />
      <select
        aria-label={t("map:filter.label")}
        value={filter?.id ?? ""}
        onChange={(event) => onChange(event.currentTarget.value || null)}
      >
        <option value="">{t("filter.all")}</option>
        {accessPoints.map(({ id, number, name }) => (
          <option key={id} value={id}>
            {t("filter.option", { number, name })}
          </option>
        ))}
      </select>
    </label>
  );
}

interface AccessPointSectionProps {
  content: ScanContent;
  onSelect: (accessPoint: AccessPoint) => void;
}

export function AccessPointSection({ content, onSelect }: AccessPointSectionProps): VNode | null {
  const { accessPoints, readings } = content;
  const countByApId = useMemo(() => countReadingsByAccessPoint(readings), [readings]);
  if (accessPoints.length === 0) return null;
  const rows = accessPoints.map((accessPoint) => ({
    key: accessPoint.id,
    marker: <span className="number-marker">{accessPoint.number}</span>,
    title: accessPoint.name,
    caption: t("common:readingCount", { count: countByApId.get(accessPoint.id) ?? 0 }),
    onClick: () => onSelect(accessPoint),
  }));
  return (
    <Section icon="access-point-network" title={t("accessPoints")}>
      <RowList rows={rows} />
    </Section>
  );
}
