/** Each function returns the document after one edit, by the rules of the app's survey editor. */
import type { AccessPoint } from "~/lib/database/records";
import type { PageDocument } from "~/lib/export/web-page/pageDocument";
import { applyEdit, type SurveyEdit } from "~/lib/floor-plan/surveyEdit";
import {
  createDeleteEdit,
  createMoveEdit,
  createSaveAccessPointEdit,
  type SurveyItemReference,
} from "~/lib/floor-plan/surveyEditFactories";
import type { Point } from "~/lib/geometry/types";

function applySurveyEdit(
  pageDocument: PageDocument,
  edit: SurveyEdit,
  { table }: Pick<SurveyItemReference, "table">,
): PageDocument {
  return {
    ...pageDocument,
    content: applyEdit(pageDocument.content, edit),
    hasEditedReadings: pageDocument.hasEditedReadings || table === "readings",
  };
}

export function setTitle(pageDocument: PageDocument, name: string): PageDocument {
  const { content } = pageDocument;
  return { ...pageDocument, content: { ...content, scan: { ...content.scan, name } } };
}

/** Adds `accessPoint`, or replaces the one with its id. */
export function saveAccessPoint(
  pageDocument: PageDocument,
  accessPoint: AccessPoint,
): PageDocument {
  const edit = createSaveAccessPointEdit(pageDocument.content, accessPoint);
  return applySurveyEdit(pageDocument, edit, { table: "accessPoints" });
}

export function moveItem(
  pageDocument: PageDocument,
  item: SurveyItemReference,
  position: Point,
): PageDocument {
  return applySurveyEdit(pageDocument, createMoveEdit(pageDocument.content, item, position), item);
}

export function deleteItem(pageDocument: PageDocument, item: SurveyItemReference): PageDocument {
  return applySurveyEdit(pageDocument, createDeleteEdit(pageDocument.content, item), item);
}
