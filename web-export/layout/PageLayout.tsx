import { clsx } from "clsx";
import type { ComponentChildren, VNode } from "preact";
import { useLayoutEffect, useRef } from "preact/hooks";

import type { Scan } from "~/lib/database/records";

import { t } from "../i18n";
import { openedDocument } from "../pageFile";
import { Icon } from "../ui/Icon";

/** On a narrow window, `details` opens on request. On a wide one it is always shown. */
export interface Panel {
  headline: ComponentChildren;
  summary: ComponentChildren;
  details: ComponentChildren;
  /** Takes the place of everything else, such as the editor or one weak area. */
  replacement?: VNode | null;
  isExpanded: boolean;
  onExpandedChange: (isExpanded: boolean) => void;
}

interface PageLayoutProps {
  scan: Scan;
  actions?: ComponentChildren;
  panel: Panel;
  /** The map or the model. */
  children: ComponentChildren;
}

export function PageLayout({ scan, actions, panel, children }: PageLayoutProps): VNode {
  const { headline, summary, details, replacement, isExpanded, onExpandedChange } = panel;
  const panelRef = useRef<HTMLElement>(null);
  const hasReplacement = Boolean(replacement);

  useLayoutEffect(() => {
    document.title = scan.name;
  }, [scan.name]);
  useLayoutEffect(() => panelRef.current?.scrollTo(0, 0), [hasReplacement, isExpanded]);

  return (
    <div className="page">
      <header className="row">
        <div className="grow">
          <p className="label overline">
            <span>{scan.isExample ? t("viewer:example.label") : openedDocument.projectName}</span>
            <time>{openedDocument.dateLabel}</time>
          </p>
          <h1 title={scan.name}>{scan.name}</h1>
        </div>
        {actions}
      </header>
      <main>{children}</main>
      <aside ref={panelRef} className={clsx("stack panel", { expanded: isExpanded })}>
        {replacement ?? (
          <>
            <div className="row">
              <div className="grow">{headline}</div>
              <button
                className="chip details-toggle"
                aria-expanded={isExpanded}
                onClick={() => onExpandedChange(!isExpanded)}
              >
                {t("viewer:panel.details")}
                <Icon name="chevron-down" />
              </button>
            </div>
            {summary}
            <div className="stack details">
              {details}
              <footer className="caption">{t("footer")}</footer>
            </div>
          </>
        )}
      </aside>
    </div>
  );
}
