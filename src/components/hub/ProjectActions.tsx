import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "~/components/ui/ConfirmSheet";
import { IconButton } from "~/components/ui/IconButton";
import { ListGroup, ListRow } from "~/components/ui/ListRow";
import { NameSheet } from "~/components/ui/NameSheet";
import { Sheet } from "~/components/ui/Sheet";
import { useLibraryMutation } from "~/hooks/hub/useLibraryMutation";
import { updateRecord } from "~/lib/database/recordQueries";
import type { Project } from "~/lib/database/records";
import { deleteProject } from "~/lib/scans/deleteScans";

interface ProjectActionsProps {
  project: Project;
  scanCount: number;
}

/** The options button of the selected project, with the sheets that it leads to. */
export function ProjectActions({ project, scanCount }: ProjectActionsProps): ReactElement {
  const { t } = useTranslation(["hub", "common"]);
  const [step, setStep] = useState<"menu" | "rename" | "delete" | "closed">("closed");
  const close = (): void => setStep("closed");
  const rename = useLibraryMutation(
    ({ database }, name: string) => updateRecord(database, "projects", project.id, { name }),
    close,
  );
  const deletion = useLibraryMutation((services) => deleteProject(services, project.id), close);

  function openReport(): void {
    close();
    router.push(`/report?projectId=${project.id}`);
  }

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        accessibilityLabel={t("project.options")}
        onPress={() => setStep("menu")}
      />
      <Sheet
        isOpen={step === "menu"}
        onClose={close}
        overline={t("project.overline")}
        title={project.name}
      >
        <ListGroup>
          {scanCount > 0 && (
            <ListRow
              icon="file-chart-outline"
              title={t("project.report")}
              description={t("project.reportDescription")}
              onPress={openReport}
            />
          )}
          {!project.isExample && (
            <ListRow
              icon="pencil-outline"
              title={t("project.rename")}
              onPress={() => setStep("rename")}
            />
          )}
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t("project.delete")}
            onPress={() => setStep("delete")}
          />
        </ListGroup>
      </Sheet>
      <NameSheet
        isOpen={step === "rename"}
        onClose={close}
        title={t("project.rename")}
        initialName={project.name}
        isBusy={rename.isPending}
        onSubmit={rename.mutate}
      />
      <ConfirmSheet
        isOpen={step === "delete"}
        onClose={close}
        isDestructive
        title={t("project.deleteTitle", { name: project.name })}
        message={t("project.deleteMessage", { count: scanCount })}
        confirmLabel={t("common:delete")}
        onConfirm={() => {
          // Once the project is gone, this sheet would otherwise name the next selected one.
          close();
          deletion.mutate();
        }}
      />
    </>
  );
}
