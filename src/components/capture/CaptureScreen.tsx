import type { ComponentType, ReactElement } from "react";

import { ArGate } from "~/components/ar/ArGate";
import { Occluders } from "~/components/ar/Occluders";
import { LiveCloud } from "~/components/cloud/LiveCloud";
import { LiveTerrain } from "~/components/cloud/LiveTerrain";
import { RequireSignalLink } from "~/components/link-setup/RequireSignalLink";
import { useOccluders } from "~/hooks/ar/useOccluders";
import { useCaptureSession } from "~/hooks/capture/useCaptureSession";
import { useSettings } from "~/hooks/useSettings";
import type { CaptureMode } from "~/lib/capture/captureState";
import type { ColorSettings } from "~/lib/database/records";
import { createCloudRecorder } from "~/lib/point-cloud/cloudRecorder";
import { createTerrainRecorder } from "~/lib/terrain/terrainRecorder";

import { CaptureView } from "./CaptureView";
import { TrailDots } from "./TrailDots";

interface ModeCaptureProps {
  colorSettings: ColorSettings;
}

function HeatmapCapture({ colorSettings }: ModeCaptureProps): ReactElement {
  const { session } = useCaptureSession("heatmap", () => null);
  const occluders = useOccluders();
  return (
    <CaptureView session={session}>
      <Occluders occluders={occluders} />
      <TrailDots store={session.store} colorSettings={colorSettings} />
    </CaptureView>
  );
}

function CloudCapture({ colorSettings }: ModeCaptureProps): ReactElement {
  const { session, recorder } = useCaptureSession("scan3d", createCloudRecorder);
  return (
    <CaptureView session={session}>
      <LiveCloud recorder={recorder} colorSettings={colorSettings} />
    </CaptureView>
  );
}

function TerrainCapture({ colorSettings }: ModeCaptureProps): ReactElement {
  const { session, recorder } = useCaptureSession("terrain", createTerrainRecorder);
  return (
    <CaptureView session={session}>
      <LiveTerrain recorder={recorder} colorSettings={colorSettings} />
    </CaptureView>
  );
}

const CAPTURE_BY_MODE: Record<CaptureMode, ComponentType<ModeCaptureProps>> = {
  heatmap: HeatmapCapture,
  scan3d: CloudCapture,
  terrain: TerrainCapture,
};

export function CaptureScreen({ mode }: { mode: CaptureMode }): ReactElement {
  const { defaultColorSettings } = useSettings();
  const ModeCapture = CAPTURE_BY_MODE[mode];
  return (
    <RequireSignalLink>
      <ArGate>
        <ModeCapture colorSettings={defaultColorSettings} />
      </ArGate>
    </RequireSignalLink>
  );
}
