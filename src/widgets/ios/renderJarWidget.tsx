import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IosJarShape } from './createShapeJar';
import type { Font, LayoutProps, WidgetGlobals } from './widgetRuntime';

export function renderJarWidget(props: LayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const ui = globalThis as unknown as WidgetGlobals;
  const { HStack, Image, Rectangle, Spacer, Text, VStack, ZStack } = ui;
  if (!props.styles)
    return <Spacer modifiers={[ui.containerBackground('transparent', 'widget')]} />;

  const { widgetRenderingMode = 'fullColor', colorScheme = 'light' } = environment;
  const style = props.styles[widgetRenderingMode === 'fullColor' ? colorScheme : 'tinted'];
  const { colors, sceneUri } = style;
  const jar = style.jars[0];
  const wish = props.wishes[0];
  const { title, url, accessibilityLabel } = wish ?? props.emptyState;
  const caption = wish ? wish.remainingText : props.emptyState.message;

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

  function renderText(text: string, font: Font, color: string, lineCount: number): ReactElement {
    const modifiers = [ui.font(font), ui.foregroundStyle(color), ui.lineLimit(lineCount)];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  const scene = sceneUri && (
    <Image
      uiImage={sceneUri}
      modifiers={[
        ui.resizable(),
        ui.aspectRatio({ ratio: 390 / 220, contentMode: 'fill' }),
        ui.frame({ minWidth: 0, maxWidth: Infinity, alignment: 'trailing' }),
        ui.frame({ minHeight: 0, maxHeight: Infinity, alignment: 'bottom' }),
        ui.clipped(),
      ]}
    />
  );

  const sceneFade = ui.background({
    type: 'linearGradient',
    colors: [colors.background + '00', colors.background + '00', colors.background],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
  });

  const percent = wish && (
    <VStack modifiers={[ui.minimumScaleFactor(0.6), ui.padding({ bottom: 2 })]}>
      {renderText(
        wish.percentText,
        { size: wish.hasTarget ? 22 : 13, weight: 'bold' },
        colors.text,
        1,
      )}
    </VStack>
  );

  return (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[
        ui.background(colors.background),
        ui.containerBackground(colors.background, 'widget'),
        ui.widgetURL(url),
        ui.accessibilityElement(),
        ui.accessibilityLabel(accessibilityLabel),
      ]}
    >
      <ZStack
        alignment="bottom"
        modifiers={[ui.frame({ maxHeight: Infinity, alignment: 'bottom' })]}
      >
        {scene}
        <HStack
          alignment="bottom"
          spacing={0}
          modifiers={[ui.padding({ horizontal: 15 })].concat(scene ? sceneFade : [])}
        >
          {jar && (
            <ZStack modifiers={[ui.frame({ width: jar.width, height: jar.height })]}>
              {jar.shapes.map(renderShape)}
            </ZStack>
          )}
          <Spacer minLength={4} />
          {percent}
        </HStack>
      </ZStack>
      <VStack
        alignment="leading"
        spacing={1}
        modifiers={[ui.padding({ horizontal: 15, bottom: 13 }), ui.layoutPriority(1)]}
      >
        <VStack modifiers={[ui.minimumScaleFactor(wish ? 1 : 0.7)]}>
          {renderText(title, { size: 13, weight: 'semibold' }, colors.text, 1)}
        </VStack>
        <VStack modifiers={[ui.minimumScaleFactor(0.6)]}>
          {renderText(caption, { size: 12 }, colors.textSecondary, wish ? 1 : 2)}
        </VStack>
      </VStack>
    </VStack>
  );
}
