import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "~/components/ui/Button";
import { FormSheet } from "~/components/ui/FormSheet";
import { TextField } from "~/components/ui/TextField";
import { useSaveCoverDetails, type CoverDetails } from "~/hooks/export/useReport";
import { useSettings } from "~/hooks/useSettings";
import type { Project } from "~/lib/database/records";
import { MAX_NOTES_LENGTH } from "~/lib/export/report/reportData";
import { MAX_NAME_LENGTH } from "~/lib/limits";
import { validateName } from "~/lib/scans/validateName";

const FIELDS = [
  { name: "clientName", label: "client", maxLength: MAX_NAME_LENGTH },
  { name: "surveyorName", label: "surveyor", maxLength: MAX_NAME_LENGTH },
  { name: "reportNotes", label: "notes", maxLength: MAX_NOTES_LENGTH },
] as const;

interface CoverDetailsSheetProps {
  project: Project;
  isOpen: boolean;
  onClose: () => void;
}

export function CoverDetailsSheet({
  project,
  isOpen,
  onClose,
}: CoverDetailsSheetProps): ReactElement {
  const { t } = useTranslation(["scanExport", "common", "hub"]);
  const { surveyorName } = useSettings();
  const { mutate: saveDetails, isPending } = useSaveCoverDetails(project.id);
  const [edits, setEdits] = useState<Partial<CoverDetails>>({});

  const storedDetails = {
    projectName: project.name,
    clientName: project.clientName,
    reportNotes: project.reportNotes,
    surveyorName,
  };
  const details = { ...storedDetails, ...edits };
  const nameError = validateName(details.projectName);
  const isTooLong = ({ name, maxLength }: (typeof FIELDS)[number]): boolean =>
    details[name].trim().length > maxLength;

  function closeSheet(): void {
    setEdits({});
    onClose();
  }

  function submitDetails(): void {
    const trimmedDetails = {
      projectName: details.projectName.trim(),
      clientName: details.clientName.trim(),
      surveyorName: details.surveyorName.trim(),
      reportNotes: details.reportNotes.trim(),
    };
    saveDetails(trimmedDetails, { onSuccess: closeSheet });
  }

  return (
    <FormSheet
      isOpen={isOpen}
      onClose={closeSheet}
      hasUnsavedChanges={
        details.projectName !== project.name ||
        FIELDS.some(({ name }) => details[name] !== storedDetails[name])
      }
      overline={t("format.pdf")}
      title={t("details.title")}
      footer={
        <Button
          label={t("common:save")}
          disabled={nameError !== null || FIELDS.some(isTooLong)}
          isBusy={isPending}
          onPress={submitDetails}
        />
      }
    >
      {!project.isExample && (
        <TextField
          label={t("hub:project.overline")}
          value={details.projectName}
          autoCapitalize="words"
          error={nameError && t(`common:nameError.${nameError}`, { max: MAX_NAME_LENGTH })}
          onChangeText={(projectName) => setEdits((current) => ({ ...current, projectName }))}
        />
      )}
      {FIELDS.map((field) => {
        const isNotes = field.name === "reportNotes";
        return (
          <TextField
            key={field.name}
            label={t(`details.${field.label}`)}
            value={details[field.name]}
            placeholder={t("details.optional")}
            multiline={isNotes}
            autoCapitalize={isNotes ? "sentences" : "words"}
            hint={isNotes ? t("details.hint") : undefined}
            error={isTooLong(field) ? t("details.tooLong", { max: field.maxLength }) : null}
            onChangeText={(text) => setEdits((current) => ({ ...current, [field.name]: text }))}
          />
        );
      })}
    </FormSheet>
  );
}
