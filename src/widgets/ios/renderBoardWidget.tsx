import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetWish } from '../createWidgetContent';
import type { IosJarShape, ShapeJar } from './createShapeJar';
import type { Font, LayoutProps, WidgetGlobals } from './widgetRuntime';

export function renderBoardWidget(
  props: LayoutProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const ui = globalThis as unknown as WidgetGlobals;
  const { HStack, Image, Link, ProgressView, Rectangle, Spacer, Text, VStack, ZStack } = ui;
  if (!props.styles)
    return <Spacer modifiers={[ui.containerBackground('transparent', 'widget')]} />;

  const { widgetRenderingMode = 'fullColor', colorScheme = 'light' } = environment;
  const style = props.styles[widgetRenderingMode === 'fullColor' ? colorScheme : 'tinted'];
  const { colors, jars } = style;
  const { wishes, emptyState, hasFreeSlot } = props;
  const rowFrame = ui.frame({ maxHeight: 56 });

  function renderShape(shape: IosJarShape, index: number): ReactElement {
    const { kind, width, height, cornerRadius } = shape;
    const strokeStyle = { lineWidth: shape.strokeWidth };
    return (
      <Rectangle
        key={index}
        modifiers={[
          ui.foregroundStyle(shape.fill),
          ui.frame({ width, height: shape.fillHeight }),
          ui.frame({ width, height, alignment: 'bottom' }),
          ui.clipShape(kind, cornerRadius),
          ui.strokeBorder({ content: shape.stroke, style: strokeStyle, shape: kind, cornerRadius }),
          ui.opacity(shape.opacity),
          ui.rotationEffect(shape.degrees),
          ui.offset({ x: shape.x, y: shape.y }),
        ]}
      />
    );
  }

  function renderJar(jar?: ShapeJar): ReactElement | null {
    if (!jar) return null;
    const { width, height, shapes } = jar;
    return <ZStack modifiers={[ui.frame({ width, height })]}>{shapes.map(renderShape)}</ZStack>;
  }

  function renderText(text: string, font: Font, color: string, lineCount: number): ReactElement {
    const modifiers = [ui.font(font), ui.foregroundStyle(color), ui.lineLimit(lineCount)];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderTile(color: string, content: ReactElement | null): ReactElement {
    const modifiers = [
      ui.frame({ width: 38, height: 38 }),
      ui.background(color),
      ui.clipShape('roundedRectangle', 10),
    ];
    return <ZStack modifiers={modifiers}>{content}</ZStack>;
  }

  function renderCover({ photo }: WidgetWish, index: number): ReactElement {
    if (photo.status === 'none') return renderTile(colors.accentTint, renderJar(jars[index]));
    const photoModifiers = [ui.resizable(), ui.widgetAccentedRenderingMode('fullColor')];
    return renderTile(
      colors.surfaceMuted,
      photo.status === 'available' ? (
        <Image uiImage={photo.uri} modifiers={photoModifiers} />
      ) : (
        <Image systemName="photo" size={16} color={colors.textSecondary} />
      ),
    );
  }

  function renderProgress(wish: WidgetWish): ReactElement {
    if (!wish.hasTarget) return renderText(wish.percentText, { size: 11 }, colors.textSecondary, 1);
    return (
      <ProgressView
        value={wish.percent / 100}
        modifiers={[
          ui.progressViewStyle('linear'),
          ui.tint(wish.isComplete ? colors.success : colors.accent),
          ui.scaleEffect({ x: 1, y: 1.5 }),
          ui.padding({ top: 5, bottom: 2 }),
        ]}
      />
    );
  }

  function renderRow(wish: WidgetWish, index: number): ReactElement {
    const titleFont: Font = { size: 13, weight: 'semibold' };
    return (
      <Link
        key={wish.url}
        destination={wish.url}
        modifiers={[ui.accessibilityLabel(wish.accessibilityLabel)]}
      >
        <HStack spacing={10} modifiers={[rowFrame]}>
          {renderCover(wish, index)}
          <VStack alignment="leading" spacing={1}>
            <HStack spacing={0}>
              {renderText(wish.title, titleFont, colors.text, 1)}
              <Spacer minLength={8} />
              <HStack spacing={7} modifiers={[ui.layoutPriority(1)]}>
                {renderText(wish.remainingText, { size: 11 }, colors.textSecondary, 1)}
                {wish.hasTarget && renderText(wish.percentText, titleFont, colors.text, 1)}
              </HStack>
            </HStack>
            {renderProgress(wish)}
          </VStack>
        </HStack>
      </Link>
    );
  }

  function renderAddRow(): ReactElement {
    const { url, message } = emptyState;
    return (
      <Link destination={url} modifiers={[ui.accessibilityLabel(message)]}>
        <HStack spacing={10} modifiers={[rowFrame]}>
          {renderTile(colors.accentTint, renderText('+', { size: 22 }, colors.accent, 1))}
          {renderText(message, { size: 13 }, colors.textSecondary, 1)}
          <Spacer minLength={0} />
        </HStack>
      </Link>
    );
  }

  function renderEmptyState(): ReactElement {
    return (
      <HStack
        spacing={20}
        modifiers={[
          ui.widgetURL(emptyState.url),
          ui.accessibilityElement(),
          ui.accessibilityLabel(emptyState.accessibilityLabel),
        ]}
      >
        {renderJar(jars[0])}
        <VStack alignment="leading" spacing={3}>
          {renderText(emptyState.title, { size: 16, weight: 'semibold' }, colors.text, 2)}
          {renderText(emptyState.message, { size: 13 }, colors.textSecondary, 3)}
        </VStack>
      </HStack>
    );
  }

  return (
    <VStack
      spacing={0}
      modifiers={[
        ui.padding({ horizontal: 15, vertical: 9 }),
        ui.frame({ maxWidth: Infinity, maxHeight: Infinity }),
        ui.background(colors.background),
        ui.containerBackground(colors.background, 'widget'),
      ]}
    >
      {wishes.length > 0 ? wishes.map(renderRow) : renderEmptyState()}
      {wishes.length > 0 && hasFreeSlot && renderAddRow()}
    </VStack>
  );
}
