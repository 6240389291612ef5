/** One PNG file. Pixels that markup does not cover stay transparent. */
export interface Artwork {
  /** Relative to assets/. */
  outputPath: string;
  /** The size of markup's coordinate space. */
  width: number;
  height: number;
  /** Pixels per unit. */
  scale: number;
  /** The children of the `<svg>` element. */
  markup: string;
}
