export const JPEG_QUALITY = 0.8;
const MAX_EDGE_PIXELS = 1_600;

interface PhotoSize {
  width: number;
  height: number;
}

/** Scales the longer edge down to MAX_EDGE_PIXELS. A smaller photo keeps its size. */
export function limitPhotoSize({ width, height }: PhotoSize): PhotoSize {
  const scale = Math.min(1, MAX_EDGE_PIXELS / Math.max(width, height));
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaleEdge(width), height: scaleEdge(height) };
}
