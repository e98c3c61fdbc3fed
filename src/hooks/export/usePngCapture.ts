import { toByteArray } from "base64-js";
import { useState } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import { resolveWithin } from "~/lib/async/resolveWithin";
import type { ExportPicture } from "~/lib/export/loadExportPicture";

const DRAW_TIMEOUT_MS = 60_000;

interface PngContent {
  picture: ExportPicture;
  hasWatermark: boolean;
}

export interface PngCaptureRequest extends PngContent {
  signal: AbortSignal;
  /** Call with the view that shows the content, once its images are drawn. */
  onReady: (view: View) => void;
}

interface PngCapture {
  /** While it is not null, the caller renders it off screen. */
  request: PngCaptureRequest | null;
  capturePng: (content: PngContent, signal: AbortSignal) => Promise<Uint8Array>;
}

export function usePngCapture(): PngCapture {
  const [request, setRequest] = useState<PngCaptureRequest | null>(null);

  async function capturePng(content: PngContent, signal: AbortSignal): Promise<Uint8Array> {
    const readyView = new Promise<View>((resolve, reject) => {
      signal.addEventListener("abort", () => reject(new Error("The PNG capture was aborted.")));
      setRequest({ ...content, signal, onReady: resolve });
    });
    try {
      const view = await resolveWithin(readyView, DRAW_TIMEOUT_MS, null);
      if (view === null)
        throw new Error(`The PNG view was not drawn within ${DRAW_TIMEOUT_MS} ms.`);
      return toByteArray(await captureRef(view, { format: "png", result: "base64" }));
    } finally {
      // After an abort, the next export may already have made its own request.
      setRequest((current) => (current?.signal === signal ? null : current));
    }
  }

  return { request, capturePng };
}
