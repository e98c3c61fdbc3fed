import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "~/components/ui/Notice";
import { LIBRARY_KEY } from "~/hooks/queries";
import { selectRecords } from "~/lib/database/recordQueries";
import { useServices } from "~/services/ServicesContext";

/** A project's report holds only saved scans, so this says when it leaves some out. */
export function UnfinishedScansNotice({ projectId }: { projectId: string }): ReactElement | null {
  const { t } = useTranslation("scanExport");
  const { database } = useServices();
  const { data: scans = [] } = useQuery({
    queryKey: [...LIBRARY_KEY, "unfinishedScans", projectId],
    queryFn: () =>
      selectRecords(database, "scans", "WHERE projectId = ? AND state != 'saved'", [projectId]),
  });
  if (scans.length === 0) return null;
  return (
    <Notice
      tone="warning"
      className="py-2"
      message={t("screen.unfinished", { count: scans.length })}
    />
  );
}
