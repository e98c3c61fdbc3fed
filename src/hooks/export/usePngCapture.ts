import { toByteArray } from "base64-js";
import { useState } from "react";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

import type { ExportPicture } from "~/lib/export/loadExportPicture";

interface PngContent {
  picture: ExportPicture;
  hasWatermark: boolean;
}

export interface PngCaptureRequest extends PngContent {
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
    let ownRequest: PngCaptureRequest | null = null;
    try {
      const view = await new Promise<View>((resolve, reject) => {
        signal.addEventListener("abort", () => reject(new Error("The PNG capture was aborted.")));
        ownRequest = { ...content, onReady: resolve };
        setRequest(ownRequest);
      });
      return toByteArray(await captureRef(view, { format: "png", result: "base64" }));
    } finally {
      setRequest((current) => (current === ownRequest ? null : current));
    }
  }

  return { request, capturePng };
}
