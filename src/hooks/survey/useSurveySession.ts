import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useScanMap, type LiveScanMap } from "~/hooks/map/useScanMap";
import { useFeedStore } from "~/hooks/signal/feed";
import {
  useNetworkChangeGuard,
  type NetworkChangeGuard,
} from "~/hooks/signal/useNetworkChangeGuard";
import { useSettings } from "~/hooks/useSettings";
import type { FloorPlan, LayerId, Reading, ScanContent } from "~/lib/database/records";
import type { ConnectedPick } from "~/lib/floor-plan/accessPointAssignment";

import { useConnectedPick } from "./useConnectedPick";
import { useSurveyEditor, type SurveyEditor } from "./useSurveyEditor";

export const SURVEY_TOOLS = ["measure", "accessPoint", "photo", "noWifi", "edit", "ruler"] as const;
export type SurveyTool = (typeof SURVEY_TOOLS)[number];

/** The layers that the viewer has hidden must still show while the user edits them. */
const SURVEY_LAYERS: LayerId[] = ["plan", "heatmap", "readings", "photos"];
const MIN_HEATMAP_OPACITY = 0.5;

/** The state that all parts of the survey screen share. */
export interface SurveySession {
  content: ScanContent;
  floorPlan: FloorPlan;
  map: LiveScanMap;
  editor: SurveyEditor;
  networkGuard: NetworkChangeGuard;
  tool: SurveyTool;
  setTool: (tool: SurveyTool) => void;
  connectedPick: ConnectedPick | null;
  pickAccessPoint: (apId: string | null) => void;
}

function listSsids(readings: readonly Reading[]): string[] {
  return [...new Set(readings.map(({ ssid }) => ssid))].filter((ssid) => ssid !== null);
}

export function useSurveySession(content: ScanContent, floorPlan: FloorPlan): SurveySession {
  const { targetDbm } = useSettings();
  const [tool, setTool] = useState<SurveyTool>("measure");
  const [initialSsids] = useState(() => listSsids(content.readings));
  const [connectedPick, pickAccessPoint] = useConnectedPick();
  const editor = useSurveyEditor(content.scan.id);
  const networkGuard = useNetworkChangeGuard({ initialSsids, isActive: useIsFocused() });
  const heatmapOpacity = Math.max(MIN_HEATMAP_OPACITY, content.scan.heatmapOpacity);
  const map = useScanMap(content, {
    targetDbm,
    display: { visibleLayers: SURVEY_LAYERS, heatmapOpacity },
  });

  // Once the signal is back, the next tap must measure it and not mark another dead spot.
  useEffect(() => {
    if (tool !== "noWifi") return;
    return useFeedStore.subscribe(({ isLive }, previous) => {
      if (isLive && !previous.isLive) setTool("measure");
    });
  }, [tool]);

  return {
    content,
    floorPlan,
    map,
    editor,
    networkGuard,
    tool,
    setTool,
    connectedPick,
    pickAccessPoint,
  };
}
