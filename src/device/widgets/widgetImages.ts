import { Asset } from 'expo-asset';
import { Paths } from 'expo-file-system';
import { type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { ThemeName } from '@/domain/settings';
import type { Snapshot } from '@/domain/snapshot/Snapshot';
import { COLOR_SCHEMES, type ColorScheme } from '@/theme/palettes';
import { SCENES } from '@/theme/scenes';
import { listWidgetPhotoPaths } from '@/widgets/selectWidgetWishes';

import type { WidgetImage } from './widgetImageFiles';
import type { FileStore } from '../interfaces/FileStore';
import { transformImage } from '../transformImage';

/** An image much larger than its widget makes WidgetKit draw a blank widget. */
const IMAGE_HEIGHT_PIXELS = 384;

function cropToThumbnail(context: ImageManipulatorContext, { width, height }: ImageRef): void {
  const edge = Math.min(width, height);
  const originX = Math.floor((width - edge) / 2);
  const originY = Math.floor((height - edge) / 2);
  context.crop({ originX, originY, width: edge, height: edge });
  context.resize({ width: IMAGE_HEIGHT_PIXELS, height: IMAGE_HEIGHT_PIXELS });
}

/** Returns a square thumbnail for each photo that a widget shows, keyed by the photo's path. */
export function listThumbnails(snapshot: Snapshot, documentFiles: FileStore): WidgetImage[] {
  return listWidgetPhotoPaths(snapshot).map((photoPath) => ({
    key: photoPath,
    fileName: Paths.basename(photoPath),
    renderBytes: () =>
      transformImage(documentFiles.resolveUri(photoPath), SaveFormat.JPEG, cropToThumbnail),
  }));
}

/** For the iOS extension, which cannot read the assets of the app's bundle. */
export function listScenes(theme: ThemeName): WidgetImage<ColorScheme>[] {
  return COLOR_SCHEMES.map((scheme) => {
    const asset = Asset.fromModule(SCENES[theme][scheme]);
    return {
      key: scheme,
      fileName: `${theme}-${scheme}-${asset.hash}.png`,
      async renderBytes() {
        const { localUri, uri } = await asset.downloadAsync();
        return transformImage(localUri ?? uri, SaveFormat.PNG, (context) =>
          context.resize({ height: IMAGE_HEIGHT_PIXELS }),
        );
      },
    };
  });
}
