import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { RescaleScreen } from "~/components/floor-plan/setup/RescaleScreen";
import { NotFoundScreen } from "~/components/navigation/NotFoundScreen";
import { ScanContentLoader } from "~/components/navigation/ScanContentLoader";

export default function ScaleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScanContentLoader scanId={id}>
      {({ scan, floorPlan }) =>
        scan.mode === "floorplan" && floorPlan ? (
          <RescaleScreen scan={scan} floorPlan={floorPlan} />
        ) : (
          <NotFoundScreen />
        )
      }
    </ScanContentLoader>
  );
}
