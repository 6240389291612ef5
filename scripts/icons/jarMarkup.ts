import {
  JAR_GLASS_PATH,
  JAR_HEIGHT,
  JAR_WIDTH,
  type JarLayers,
  type JarShape,
} from '@/theme/jarGeometry';

export function drawShapes(shapes: JarShape[]): string {
  return shapes
    .map(
      ({ d, fill, opacity = 1, stroke = 'none', strokeWidth = 0 }) =>
        `<path d="${d}" fill="${fill}" opacity="${opacity}" stroke="${stroke}"
           stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
    )
    .join('');
}

export function drawJar({ back, contents, front }: JarLayers): string {
  return `<clipPath id="glass"><path d="${JAR_GLASS_PATH}"/></clipPath>
    ${drawShapes(back)}<g clip-path="url(#glass)">${drawShapes(contents)}</g>${drawShapes(front)}`;
}

/** Scales markup, which is in the jar's coordinates, to height around a center point. */
export function positionJar(
  markup: string,
  { centerX, centerY, height }: { centerX: number; centerY: number; height: number },
): string {
  const transform = `translate(${centerX} ${centerY}) scale(${height / JAR_HEIGHT})
    translate(${-JAR_WIDTH / 2} ${-JAR_HEIGHT / 2})`;
  return `<g transform="${transform}">${markup}</g>`;
}
