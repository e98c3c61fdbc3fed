import { useTranslation } from "react-i18next";

import { showToast } from "~/hooks/toast";
import { createDeleteEdit, type SurveyItemReference } from "~/lib/floor-plan/surveyEditFactories";

import type { SurveySession } from "./useSurveySession";

/** Deletes without asking, because the map's Undo button brings the item back. */
export function useDeleteItem({ editor }: SurveySession): (item: SurveyItemReference) => void {
  const { t } = useTranslation("survey");
  return async (item) => {
    const isDeleted = await editor.commitEdit((content) => createDeleteEdit(content, item));
    if (isDeleted) showToast({ message: t(`deleted.${item.table}`) });
  };
}
