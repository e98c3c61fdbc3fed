import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "~/components/ui/Card";
import { useArStatus } from "~/hooks/ar/arStatus";
import type { CaptureExit } from "~/hooks/capture/useCaptureExit";
import type { NetworkChangeGuard } from "~/hooks/signal/useNetworkChangeGuard";
import { useWindowLayout } from "~/hooks/useWindowLayout";
import type { CapturePanes } from "~/lib/capture/capturePanes";
import type { CaptureSession } from "~/lib/capture/captureSession";
import type { Size } from "~/lib/geometry/types";
import { mergeClasses } from "~/theme/mergeClasses";

import { CaptureButtons } from "./CaptureButtons";
import { CaptureInstruments } from "./CaptureInstruments";
import { CaptureNotices } from "./CaptureNotices";
import { CapturePane } from "./CapturePane";
import { CaptureTopBar } from "./CaptureTopBar";
import { LiveMap } from "./LiveMap";

/** A half of a horizontal fold, which is too low to stack its parts. */
function isWideStrip({ width, height }: Size): boolean {
  return width > 1.5 * height;
}

interface CaptureOverlayProps {
  session: CaptureSession;
  exit: CaptureExit;
  networkGuard: NetworkChangeGuard;
  panes: CapturePanes;
  onOpenTips: () => void;
}

/** Everything over the camera. Across a fold, the map and the buttons take the second half. */
export function CaptureOverlay({
  session,
  exit,
  networkGuard,
  panes,
  onOpenTips,
}: CaptureOverlayProps): ReactElement {
  const { t } = useTranslation("capture");
  const { isShort } = useWindowLayout();
  const hasCameraFailed = useArStatus((status) => status.hasFailed);
  const [isMapEnlarged, setIsMapEnlarged] = useState(false);

  const hasMap = session.newScan.mode === "heatmap";
  const isSplit = panes.companion !== null;
  const isPanelBeside = panes.companion ? isWideStrip(panes.companion) : isShort;
  const buttons = (
    <CaptureButtons
      session={session}
      exit={exit}
      isNetworkCounted={networkGuard.uncountedSsid === null}
      isStacked={isPanelBeside}
    />
  );

  return (
    <>
      <CapturePane
        rect={panes.camera}
        buttons={isSplit ? null : buttons}
        isPanelBeside={isPanelBeside && !isSplit}
      >
        <CaptureTopBar session={session} onOpenTips={onOpenTips} />
        {/* The scene shows a failed camera itself, with a button that must stay uncovered. */}
        {!hasCameraFailed && (
          <View
            pointerEvents="box-none"
            className={mergeClasses(
              "flex-1 justify-between gap-2.5",
              isSplit && isWideStrip(panes.camera) && "flex-row",
            )}
          >
            <CaptureInstruments
              session={session}
              hasMapInset={hasMap && !isSplit}
              isMapEnlarged={isMapEnlarged}
              onToggleMap={() => setIsMapEnlarged(!isMapEnlarged)}
            />
            <CaptureNotices
              session={session}
              networkGuard={networkGuard}
              onStartNext={exit.stopCapture}
            />
          </View>
        )}
      </CapturePane>
      {panes.companion && (
        <CapturePane rect={panes.companion} buttons={buttons} isPanelBeside={isPanelBeside}>
          {hasMap && (
            <Card accessible role="img" aria-label={t("map.label")} className="flex-1">
              <LiveMap session={session} isInset={false} />
            </Card>
          )}
        </CapturePane>
      )}
    </>
  );
}
