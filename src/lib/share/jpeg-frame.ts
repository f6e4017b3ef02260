const START_OF_IMAGE = 0xffd8;
/** Baseline, extended and progressive frames, which are the kinds that PDF readers decode. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_SIZE = 10;

export interface JpegFrame {
  width: number;
  height: number;
  componentCount: number;
}

/** Returns null when `bytes` is not a JPEG image. */
export function parseJpegFrame(bytes: Uint8Array): JpegFrame | null {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < FRAME_HEADER_SIZE || view.getUint16(0) !== START_OF_IMAGE) return null;

  let offset = 2;
  while (offset + FRAME_HEADER_SIZE <= bytes.length) {
    if (FRAME_MARKERS.includes(view.getUint16(offset))) {
      return {
        height: view.getUint16(offset + 5),
        width: view.getUint16(offset + 7),
        componentCount: view.getUint8(offset + 9),
      };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}
