import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Chip } from "~/components/ui/Chip";
import { IconButton } from "~/components/ui/IconButton";
import { NameSheet } from "~/components/ui/NameSheet";
import type { Library } from "~/hooks/hub/useLibrary";
import { useLibraryMutation } from "~/hooks/hub/useLibraryMutation";
import { reportWriteError } from "~/hooks/reportWriteError";
import { useUpdateSettings } from "~/hooks/useSettings";
import { assertBelowCap } from "~/lib/entitlements/caps";
import { createProject } from "~/lib/scans/projects";
import { useServices } from "~/services/ServicesContext";

import { ProjectActions } from "./ProjectActions";

/** Keeps a sliver of the previous chip in view, to show that the row scrolls. */
const SCROLL_MARGIN = 48;

export function ProjectBar({ library }: { library: Library }): ReactElement {
  const { t } = useTranslation("hub");
  const { database } = useServices();
  const updateSettings = useUpdateSettings();
  const scrollView = useRef<ScrollView>(null);
  const [isCreating, setIsCreating] = useState(false);
  const creation = useLibraryMutation(
    (_, name: string) => database.runTransaction((transaction) => createProject(transaction, name)),
    () => setIsCreating(false),
  );
  const { projects, selectedProject, entries } = library;

  return (
    <View className="flex-row items-center gap-2 pr-5">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 pl-5"
      >
        {projects.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedProject?.id}
            onPress={() => updateSettings({ selectedProjectId: id })}
            onLayout={({ nativeEvent }) => {
              if (id === selectedProject?.id)
                scrollView.current?.scrollTo({ x: nativeEvent.layout.x - SCROLL_MARGIN });
            }}
          />
        ))}
        <IconButton
          icon="plus"
          accessibilityLabel={t("project.create")}
          onPress={() =>
            void assertBelowCap(database, "project").then(
              () => setIsCreating(true),
              reportWriteError,
            )
          }
        />
      </ScrollView>
      {selectedProject && <ProjectActions project={selectedProject} scanCount={entries.length} />}
      <NameSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        title={t("project.create")}
        initialName=""
        placeholder={t("project.placeholder")}
        submitLabel={t("project.createAction")}
        isBusy={creation.isPending}
        onSubmit={creation.mutate}
      />
    </View>
  );
}
