import type { Snapshot } from '@/domain/snapshot/Snapshot';
import type { Colors } from '@/theme/colors';
import type { Theme } from '@/theme/createTheme';
import type { ColorScheme } from '@/theme/palettes';

import { createShapeJar, type ShapeJar, TRANSPARENT } from './createShapeJar';
import {
  createWidgetContent,
  type ThumbnailUris,
  type WidgetContent,
} from '../createWidgetContent';
import type { WidgetName } from '../selectWidgetWishes';
import { resolveWidgetTheme } from '../widgetTheme';

interface IosWidgetStyle {
  colors: Colors;
  sceneUri?: string;
  /** One for each wish, or one empty jar when there is no wish. The photo wall has none. */
  jars: ShapeJar[];
}

/** Stored in UserDefaults, which accepts neither null nor undefined. */
export interface IosWidgetProps extends WidgetContent {
  styles: Record<ColorScheme | 'tinted', IosWidgetStyle>;
}

interface IosImageUris {
  thumbnailUris: ThumbnailUris;
  sceneUris: ReadonlyMap<ColorScheme, string>;
}

/** In points. A layout is not told its size, so these fit the smallest iPhone. */
const JAR_HEIGHTS = {
  JarWidget: { wish: 92, emptyState: 78 },
  BoardWidget: { wish: 30, emptyState: 100 },
};

/** A tinted or clear home screen replaces every color and keeps only its opacity. */
const TINTED_COLORS = {
  background: TRANSPARENT,
  surfaceMuted: '#FFFFFF26',
  accentTint: '#FFFFFF26',
  accent: '#FFFFFF99',
  textSecondary: '#FFFFFFB3',
} satisfies Partial<Colors>;

function createJars(widgetName: WidgetName, { wishes }: WidgetContent, theme: Theme): ShapeJar[] {
  if (widgetName === 'PhotoWallWidget') return [];
  const heights = JAR_HEIGHTS[widgetName];
  if (wishes.length === 0) return [createShapeJar(0, heights.emptyState, theme)];
  return wishes.map((wish) => createShapeJar(wish.percent, heights.wish, theme));
}

export function createIosProps(
  widgetName: WidgetName,
  snapshot: Snapshot,
  { thumbnailUris, sceneUris }: IosImageUris,
): IosWidgetProps {
  const content = createWidgetContent(widgetName, snapshot, thumbnailUris);
  const lightTheme = resolveWidgetTheme(snapshot, 'light');
  const darkTheme = resolveWidgetTheme(snapshot, 'dark');
  const tintedColors = { ...darkTheme.colors, ...TINTED_COLORS };

  function createStyle(theme: Theme, sceneUri?: string): IosWidgetStyle {
    const style = { colors: theme.colors, jars: createJars(widgetName, content, theme) };
    return sceneUri ? { ...style, sceneUri } : style;
  }

  return {
    ...content,
    styles: {
      light: createStyle(lightTheme, sceneUris.get(lightTheme.scheme)),
      dark: createStyle(darkTheme, sceneUris.get(darkTheme.scheme)),
      tinted: createStyle({ ...darkTheme, scheme: 'dark', colors: tintedColors }),
    },
  };
}
