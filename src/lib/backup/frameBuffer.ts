import { FRAME_BYTE_COUNT } from "./encryption";

export interface FrameBuffer {
  append(bytes: Uint8Array): Promise<void>;
  /** Writes the remaining bytes as the last frame. */
  finish(): Promise<void>;
}

/** Regroups bytes into frames of FRAME_BYTE_COUNT. `frame` is reused after `writeFrame` resolves. */
export function createFrameBuffer(
  writeFrame: (frame: Uint8Array, isLast: boolean) => Promise<void>,
): FrameBuffer {
  const frame = new Uint8Array(FRAME_BYTE_COUNT);
  let filledByteCount = 0;
  return {
    async append(bytes) {
      for (let offset = 0; offset < bytes.length;) {
        // A full frame waits for more input, because only then is it known not to be the last.
        if (filledByteCount === frame.length) {
          await writeFrame(frame, false);
          filledByteCount = 0;
        }
        const slice = bytes.subarray(offset, offset + frame.length - filledByteCount);
        frame.set(slice, filledByteCount);
        filledByteCount += slice.length;
        offset += slice.length;
      }
    },
    finish: () => writeFrame(frame.slice(0, filledByteCount), true),
  };
}
