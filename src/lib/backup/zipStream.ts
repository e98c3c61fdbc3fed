import type JSZip from "jszip";

import { concatBytes } from "~/lib/files/concatBytes";

/**
 * Passes a jszip stream to `consumeBlock` in blocks of `blockByteCount` bytes, then the remainder
 * as the last block. The stream is paused meanwhile: left alone, it never yields to the UI.
 */
export function readZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  blockByteCount: number,
  consumeBlock: (block: Uint8Array, isLast: boolean) => Promise<void>,
): Promise<void> {
  let pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;
  // jszip can emit a few more chunks after `pause`, so the blocks wait their turn in this chain.
  let consumption = Promise.resolve();

  return new Promise((resolve, reject) => {
    stream
      .on("data", (chunk) => {
        pendingChunks.push(chunk);
        pendingByteCount += chunk.length;
        if (pendingByteCount <= blockByteCount) return;

        stream.pause();
        let remainder = concatBytes(pendingChunks);
        while (remainder.length > blockByteCount) {
          const block = remainder.subarray(0, blockByteCount);
          consumption = consumption.then(() => consumeBlock(block, false));
          remainder = remainder.subarray(blockByteCount);
        }
        pendingChunks = [remainder];
        pendingByteCount = remainder.length;
        consumption.then(() => stream.resume(), reject);
      })
      .on("error", reject)
      .on(
        "end",
        () =>
          void consumption
            .then(() => consumeBlock(concatBytes(pendingChunks), true))
            .then(resolve, reject),
      )
      .resume();
  });
}
