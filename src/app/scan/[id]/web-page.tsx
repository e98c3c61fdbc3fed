import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { WebPageScreen } from "~/components/export/WebPageScreen";

export default function WebPageRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WebPageScreen scanId={id} />;
}
