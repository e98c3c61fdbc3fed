import type { VNode } from "preact";

import type { PageDocument } from "~/lib/export/web-page/pageDocument";
import { getSummaryNotes } from "~/lib/heatmap/summaryText";

import { t, viewerT } from "../i18n";
import { Notice, Section } from "../ui/blocks";

/** What qualifies the verdict, and the surveyor's own notes. */
export function SurveyNotes({ pageDocument }: { pageDocument: PageDocument }): VNode {
  const { content, notes, hasEditedReadings } = pageDocument;
  return (
    <>
      <p className="caption">{getSummaryNotes(viewerT, content.scan).join(" ")}</p>
      {content.scan.isExample && <Notice message={t("viewer:example.note")} />}
      {hasEditedReadings && <Notice icon="pencil-outline" message={t("editedReadings")} />}
      {notes.trim() !== "" && (
        <Section icon="text" title={t("notes")}>
          <p className="card padded notes">{notes}</p>
        </Section>
      )}
    </>
  );
}
