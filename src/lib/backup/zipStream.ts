import type JSZip from "jszip";

/**
 * Passes a jszip stream to `consumeChunks` about `batchByteCount` bytes at a time. The stream is
 * paused meanwhile: left alone, it never yields to the UI. The chunks are views, not copies.
 */
export function readZipStream(
  stream: JSZip.JSZipStreamHelper<Uint8Array>,
  batchByteCount: number,
  consumeChunks: (chunks: Uint8Array[]) => Promise<void>,
): Promise<void> {
  let pendingChunks: Uint8Array[] = [];
  let pendingByteCount = 0;
  // jszip can emit a few more chunks after `pause`, so batches wait their turn in this chain.
  let consumption = Promise.resolve();

  function flushChunks(): Promise<void> {
    const chunks = pendingChunks;
    pendingChunks = [];
    pendingByteCount = 0;
    consumption = consumption.then(() => consumeChunks(chunks));
    return consumption;
  }

  return new Promise((resolve, reject) => {
    stream
      .on("data", (chunk) => {
        pendingChunks.push(chunk);
        pendingByteCount += chunk.length;
        if (pendingByteCount < batchByteCount) return;
        stream.pause();
        flushChunks().then(() => stream.resume(), reject);
      })
      .on("error", reject)
      .on("end", () => void flushChunks().then(resolve, reject))
      .resume();
  });
}
