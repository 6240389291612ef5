import { JAR_HEIGHT, JAR_WIDTH } from '@/theme/jarGeometry';

/** Scales markup, which is in the jar's coordinates, to height around a center point. */
export function positionJar(
  markup: string,
  { centerX, centerY, height }: { centerX: number; centerY: number; height: number },
): string {
  const transform = `translate(${centerX} ${centerY}) scale(${height / JAR_HEIGHT})
    translate(${-JAR_WIDTH / 2} ${-JAR_HEIGHT / 2})`;
  return `<g transform="${transform}">${markup}</g>`;
}
