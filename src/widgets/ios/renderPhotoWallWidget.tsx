import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetWish } from '../createWidgetContent';
import type { Font, LayoutProps, WidgetGlobals } from './widgetRuntime';

export function renderPhotoWallWidget(
  props: LayoutProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const ui = globalThis as unknown as WidgetGlobals;
  const { HStack, Image, Link, Spacer, Text, VStack, ZStack } = ui;
  if (!props.styles)
    return <Spacer modifiers={[ui.containerBackground('transparent', 'widget')]} />;

  const { widgetRenderingMode = 'fullColor', colorScheme = 'light' } = environment;
  const style = props.styles[widgetRenderingMode === 'fullColor' ? colorScheme : 'tinted'];
  const { colors } = style;
  const { wishes, emptyState } = props;
  const fullSize = ui.frame({ minWidth: 0, maxWidth: Infinity, minHeight: 0, maxHeight: Infinity });

  function renderText(text: string, font: Font, color: string, lineCount: number): ReactElement {
    const modifiers = [ui.font(font), ui.foregroundStyle(color), ui.lineLimit(lineCount)];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderPhoto({ photo }: WidgetWish): ReactElement {
    if (photo.status !== 'available') {
      const modifiers = [fullSize, ui.background(colors.surfaceMuted)];
      return (
        <Image systemName="photo" size={20} color={colors.textSecondary} modifiers={modifiers} />
      );
    }
    return (
      <Image
        uiImage={photo.uri}
        modifiers={[
          ui.resizable(),
          ui.widgetAccentedRenderingMode('fullColor'),
          ui.aspectRatio({ ratio: 1, contentMode: 'fill' }),
          fullSize,
        ]}
      />
    );
  }

  function renderTile(wish: WidgetWish): ReactElement {
    // A tinted home screen would draw both the pill and its text in white.
    const hasPill = wish.hasTarget && widgetRenderingMode === 'fullColor';
    const pillModifiers = [
      ui.padding({ horizontal: 6, vertical: 2 }),
      ui.background(colors.surface),
      ui.clipShape('capsule'),
      ui.padding({ all: 5 }),
    ];
    return (
      <Link
        key={wish.url}
        destination={wish.url}
        modifiers={[ui.accessibilityLabel(wish.accessibilityLabel)]}
      >
        <ZStack alignment="bottomLeading" modifiers={[ui.clipShape('roundedRectangle', 15)]}>
          {renderPhoto(wish)}
          {hasPill && (
            <HStack modifiers={pillModifiers}>
              {renderText(wish.percentText, { size: 11, weight: 'semibold' }, colors.text, 1)}
            </HStack>
          )}
        </ZStack>
      </Link>
    );
  }

  function renderGrid(): ReactElement {
    const topCount = Math.floor(wishes.length / 2);
    return (
      <VStack spacing={6} modifiers={[ui.padding({ all: 8 })]}>
        {topCount > 0 && <HStack spacing={6}>{wishes.slice(0, topCount).map(renderTile)}</HStack>}
        <HStack spacing={6}>{wishes.slice(topCount).map(renderTile)}</HStack>
      </VStack>
    );
  }

  function renderEmptyState(): ReactElement {
    const iconModifiers = [
      ui.frame({ width: 52, height: 52 }),
      ui.background(colors.accentTint),
      ui.clipShape('circle'),
      ui.padding({ bottom: 6 }),
    ];
    return (
      <VStack
        spacing={2}
        modifiers={[
          ui.padding({ all: 12 }),
          ui.multilineTextAlignment('center'),
          ui.minimumScaleFactor(0.7),
          ui.accessibilityElement(),
          ui.accessibilityLabel(emptyState.accessibilityLabel),
        ]}
      >
        <Image systemName="photo" size={22} color={colors.accent} modifiers={iconModifiers} />
        {renderText(emptyState.title, { size: 13, weight: 'semibold' }, colors.text, 1)}
        {renderText(emptyState.message, { size: 12 }, colors.textSecondary, 3)}
      </VStack>
    );
  }

  return (
    <ZStack
      modifiers={[
        fullSize,
        ui.background(colors.background),
        ui.containerBackground(colors.background, 'widget'),
        // Where WidgetKit ignores a Link in a small widget, as on iOS 16, every tap opens this URL.
        ui.widgetURL((wishes[0] ?? emptyState).url),
      ]}
    >
      {wishes.length > 0 ? renderGrid() : renderEmptyState()}
    </ZStack>
  );
}
