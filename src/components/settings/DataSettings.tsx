import { useMutation, useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/ConfirmSheet";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { LIBRARY_KEY } from "~/hooks/queries";
import { queryClient } from "~/hooks/queryClient";
import { showToast } from "~/hooks/toast";
import { deleteAllData } from "~/lib/scans/deleteAllData";
import { deleteProject } from "~/lib/scans/deleteScans";
import { listProjects } from "~/lib/scans/projects";
import { useServices } from "~/services/ServicesContext";

type Deletion = "deleteExamples" | "deleteAll";

export function DataSettings(): ReactElement {
  const { t } = useTranslation(["settings", "common"]);
  const services = useServices();
  const [pendingDeletion, setPendingDeletion] = useState<Deletion | null>(null);
  const closeSheet = (): void => setPendingDeletion(null);
  const { data: projects } = useQuery({
    queryKey: [...LIBRARY_KEY, "projects"],
    queryFn: () => listProjects(services.database),
  });
  const exampleProjects = projects?.filter((project) => project.isExample) ?? [];

  const deletion = useMutation({
    async mutationFn(kind: Deletion) {
      if (kind === "deleteAll") return deleteAllData(services);
      for (const { id } of exampleProjects) await deleteProject(services, id);
    },
    onSuccess(_, kind) {
      closeSheet();
      showToast({ tone: "success", message: t(`${kind}.done`) });
    },
    onSettled: () => queryClient.invalidateQueries(),
  });

  return (
    <>
      <ListGroup>
        <ListRow
          icon="backup-restore"
          title={t("backup.title")}
          description={t("backup.description")}
          onPress={() => router.push("/backup")}
        />
        {exampleProjects.length > 0 && (
          <ListRow
            icon="folder-remove-outline"
            title={t("deleteExamples.title")}
            onPress={() => setPendingDeletion("deleteExamples")}
          />
        )}
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t("deleteAll.title")}
          onPress={() => setPendingDeletion("deleteAll")}
        />
      </ListGroup>
      {(["deleteExamples", "deleteAll"] as const).map((kind) => (
        <ConfirmSheet
          key={kind}
          isOpen={pendingDeletion === kind}
          isDestructive
          isBusy={deletion.isPending}
          title={t(`${kind}.confirmTitle`)}
          message={t(`${kind}.confirmMessage`)}
          confirmLabel={t(kind === "deleteAll" ? "deleteAll.confirm" : "common:delete")}
          onConfirm={() => deletion.mutate(kind)}
          onClose={closeSheet}
        />
      ))}
    </>
  );
}
