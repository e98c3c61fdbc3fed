import type { ReactElement } from "react";
import { View } from "react-native";

import type { Library } from "~/hooks/hub/useLibrary";

import { ExamplesIntro } from "./ExamplesIntro";
import { HubNotice } from "./HubNotice";
import { ProjectStats } from "./ProjectStats";

export function ProjectOverview({ library }: { library: Library }): ReactElement {
  const { selectedProject, entries } = library;
  return (
    <View className="gap-3 px-5 pt-1">
      <HubNotice />
      {entries.length > 0 &&
        (selectedProject?.isExample ? <ExamplesIntro /> : <ProjectStats entries={entries} />)}
    </View>
  );
}
