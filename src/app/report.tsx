import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ReportScreen } from "~/components/export/ReportScreen";

export default function ReportRoute(): ReactElement {
  const { scanId, projectId } = useLocalSearchParams<{ scanId?: string; projectId?: string }>();
  return <ReportScreen scanId={scanId} projectId={projectId} />;
}
