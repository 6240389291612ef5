import type { ReactElement } from 'react';
import { FlexWidget } from 'react-native-android-widget';

import type { Snapshot } from '@/domain/snapshot/Snapshot';
import type { ColorScheme } from '@/theme/palettes';

import { createWidgetContent, type ThumbnailUris } from '../createWidgetContent';
import type { WidgetName } from '../selectWidgetWishes';
import { resolveWidgetTheme } from '../widgetTheme';
import { type AndroidTheme, FULL_SIZE } from './androidProps';
import { BoardWidget } from './BoardWidget';
import { JarWidget } from './JarWidget';
import { PhotoWallWidget } from './PhotoWallWidget';

const LAYOUTS = { JarWidget, PhotoWallWidget, BoardWidget };
const CARD = { ...FULL_SIZE, borderRadius: 24, overflow: 'hidden' } as const;

interface WidgetInstance {
  widgetName: WidgetName;
  width: number;
  height: number;
}

/**
 * Returns both trees even for a fixed appearance. The library keeps one image file for each, and
 * would leave an old dark image, with its titles and photos, on disk.
 */
export function renderAndroidWidget(
  { widgetName, width, height }: WidgetInstance,
  snapshot: Snapshot,
  thumbnailUris: ThumbnailUris,
): Record<ColorScheme, ReactElement> {
  const Layout = LAYOUTS[widgetName];
  const content = createWidgetContent(widgetName, snapshot, thumbnailUris);

  function renderCard(systemScheme: ColorScheme): ReactElement {
    const theme = resolveWidgetTheme(snapshot, systemScheme) as AndroidTheme;
    return (
      <FlexWidget style={{ ...CARD, backgroundColor: theme.colors.background }}>
        <Layout {...content} theme={theme} width={width} height={height} />
      </FlexWidget>
    );
  }

  return { light: renderCard('light'), dark: renderCard('dark') };
}
