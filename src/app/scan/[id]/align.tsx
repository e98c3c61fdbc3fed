import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { AlignScreen } from "~/components/floor-plan/setup/AlignScreen";
import { NotFoundScreen } from "~/components/navigation/NotFoundScreen";
import { ScanContentLoader } from "~/components/navigation/ScanContentLoader";

export default function AlignRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScanContentLoader scanId={id}>
      {(content) =>
        content.scan.mode === "floorplan" ? <NotFoundScreen /> : <AlignScreen content={content} />
      }
    </ScanContentLoader>
  );
}
