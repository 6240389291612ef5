import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';

import {
  createJarLayers,
  JAR_GLASS_PATH,
  JAR_HEIGHT,
  JAR_WIDTH,
  type JarShape,
  listSubmergedCoins,
} from '@/theme/jarGeometry';
import { serializeShapes } from '@/widgets/android/serializeJar';

import type { Artwork } from './Artwork';

/** Marks the shapes that JarView.swift tints with the user's accent color. */
const TEMPLATE_COLOR = 'black';

function isTinted({ fill, stroke }: JarShape): boolean {
  return fill === TEMPLATE_COLOR || stroke === TEMPLATE_COLOR;
}

function createImage(name: string, shapes: JarShape[]): Artwork {
  return {
    outputPath: `watch/${name}.png`,
    width: JAR_WIDTH,
    height: JAR_HEIGHT,
    scale: 2,
    markup: serializeShapes(shapes),
  };
}

function listCoinImages(): Artwork[] {
  const images = range(0, 101).flatMap((percent) => {
    const coinCount = listSubmergedCoins(percent).length;
    if (coinCount === 0) return [];
    const { contents } = createJarLayers(percent, TEMPLATE_COLOR, 'dark');
    const coinShapes = contents.filter((shape) => !isTinted(shape));
    return createImage(`JarCoins${coinCount}`, coinShapes);
  });
  return uniqBy(images, (image) => image.outputPath);
}

/** Returns the layers that targets/watch/JarView.swift stacks. */
export function listWatchImages(): Artwork[] {
  const { contents, front } = createJarLayers(100, TEMPLATE_COLOR, 'dark');
  const detailShapes = front.filter((shape) => !isTinted(shape));
  return [
    createImage('JarGlass', [{ d: JAR_GLASS_PATH, fill: 'white' }]),
    createImage('JarLiquid', contents.filter(isTinted)),
    createImage('JarDetails', detailShapes),
    createImage('JarOutline', front.filter(isTinted)),
    ...listCoinImages(),
  ];
}
