import { Stack, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SurveyScreen } from "~/components/floor-plan/survey/SurveyScreen";
import { RequireSignalLink } from "~/components/link-setup/RequireSignalLink";
import { ScanContentLoader } from "~/components/navigation/ScanContentLoader";

export default function SurveyRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <>
      {/* A swipe to the right pans the plan, so it must not also leave the screen. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <RequireSignalLink>
        <ScanContentLoader scanId={id}>
          {(content) => <SurveyScreen content={content} />}
        </ScanContentLoader>
      </RequireSignalLink>
    </>
  );
}
