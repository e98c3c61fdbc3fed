/** The building blocks of the panel. */
import type { ComponentChildren, VNode } from "preact";
import { useState } from "preact/hooks";

import { t } from "../i18n";
import { Button } from "./buttons";
import { Icon, type Tone } from "./Icon";
import type { IconName } from "./iconNames";

const INITIAL_ROW_COUNT = 4;
const ROWS_PER_PAGE = 30;

interface SectionProps {
  icon: IconName;
  title: string;
  children: ComponentChildren;
}

export function Section({ icon, title, children }: SectionProps): VNode {
  return (
    <section className="stack section" aria-label={title}>
      <h2 className="label">
        <Icon name={icon} tone="primary" />
        {title}
      </h2>
      {children}
    </section>
  );
}

interface NoticeProps {
  message: string;
  icon?: IconName;
  tone?: Tone;
}

export function Notice({
  message,
  icon = "information-outline",
  tone = "primary",
}: NoticeProps): VNode {
  return (
    <p className="notice">
      <Icon name={icon} tone={tone} />
      <span>{message}</span>
    </p>
  );
}

export interface Stat {
  value: string;
  label: string;
  tone?: Tone;
  /** For a label with a unit. */
  keepsLetterCase?: boolean;
}

export function StatRow({ stats }: { stats: readonly Stat[] }): VNode {
  return (
    <dl className="card stats">
      {stats.map(({ value, label, tone, keepsLetterCase }) => (
        <div key={label}>
          <dt className="label" style={keepsLetterCase ? { textTransform: "none" } : undefined}>
            {label}
          </dt>
          <dd data-tone={tone}>{value}</dd>
        </div>
      ))}
    </dl>
  );
}

export interface ListRow {
  key: string | number;
  marker: VNode;
  title: string;
  caption: string;
  onClick: () => void;
}

/** Shows the first few rows, and more on request. */
export function RowList({ rows }: { rows: readonly ListRow[] }): VNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      <div className="card">
        {rows.slice(0, rowCount).map(({ key, marker, title, caption, onClick }) => (
          <button key={key} className="row list-row" onClick={onClick}>
            {marker}
            <span className="grow">
              <strong>{title}</strong>
              <span className="caption">{caption}</span>
            </span>
            <Icon name="chevron-right" />
          </button>
        ))}
      </div>
      {rows.length > rowCount && (
        <Button
          label={t("viewer:weakArea.showMore")}
          onClick={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </>
  );
}
