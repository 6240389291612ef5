import { JAR_GLASS_PATH, type JarLayers, type JarShape } from '@/theme/jarGeometry';

export function serializeShapes(shapes: JarShape[]): string {
  return shapes
    .map(
      ({ d, fill, opacity = 1, stroke = 'none', strokeWidth = 0 }) =>
        `<path d="${d}" fill="${fill}" opacity="${opacity}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`,
    )
    .join('');
}

/** Returns the children of an `<svg>` element. */
export function serializeJar({ back, contents, front }: JarLayers): string {
  return [
    `<defs><clipPath id="glass"><path d="${JAR_GLASS_PATH}"/></clipPath></defs>`,
    serializeShapes(back),
    `<g clip-path="url(#glass)">${serializeShapes(contents)}</g>`,
    serializeShapes(front),
  ].join('');
}
