import { renderBoardWidget } from './renderBoardWidget';
import { renderJarWidget } from './renderJarWidget';
import { renderPhotoWallWidget } from './renderPhotoWallWidget';

export const IOS_LAYOUTS = {
  JarWidget: renderJarWidget,
  PhotoWallWidget: renderPhotoWallWidget,
  BoardWidget: renderBoardWidget,
};
