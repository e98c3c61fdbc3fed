const PNG_SIGNATURE = 0x89504e47;
const PNG_SIGNATURE_BYTES = 8;
const PNG_END_CHUNK_TYPE = 0x49454e44;
/** The length, type and checksum of a chunk. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_IMAGE = 0xffd8;
const JPEG_START_OF_SCAN = 0xffda;
const JPEG_END_OF_IMAGE = 0xffd9;

function hasPngEnd(view: DataView): boolean {
  let offset = PNG_SIGNATURE_BYTES;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= view.byteLength) {
    if (view.getUint32(offset + 4) === PNG_END_CHUNK_TYPE) return true;
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return false;
}

function hasJpegEnd(bytes: Uint8Array, view: DataView): boolean {
  // The segments before the scan are skipped, because an EXIF thumbnail has an end marker too.
  let offset = 2;
  while (offset + 4 <= bytes.length && isSkippableSegment(view.getUint16(offset)))
    offset += 2 + view.getUint16(offset + 2);

  while (offset !== -1 && offset + 2 <= bytes.length) {
    if (view.getUint16(offset) === JPEG_END_OF_IMAGE) return true;
    offset = bytes.indexOf(JPEG_MARKER_PREFIX, offset + 1);
  }
  return false;
}

/** 0xffff is padding and has no length field. */
function isSkippableSegment(marker: number): boolean {
  return marker >> 8 === JPEG_MARKER_PREFIX && marker !== JPEG_START_OF_SCAN && marker !== 0xffff;
}

/**
 * Decoders draw the first part of a cut-off PNG or JPEG without an error. Phones append data after
 * the end marker, so the last bytes alone do not tell. Any other format counts as complete.
 */
export function isImageTruncated(bytes: Uint8Array): boolean {
  if (bytes.length < PNG_SIGNATURE_BYTES) return true;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint32(0) === PNG_SIGNATURE) return !hasPngEnd(view);
  return view.getUint16(0) === JPEG_START_OF_IMAGE && !hasJpegEnd(bytes, view);
}
