import { Asset } from 'expo-asset';
import {
  Children,
  type CSSProperties,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  type ClickActionProps,
  FlexWidget,
  type FlexWidgetStyle,
  ImageWidget,
  type ImageWidgetProps,
  OverlapWidget,
  SvgWidget,
  TextWidget,
  type TextWidgetProps,
  type TextWidgetStyle,
} from 'react-native-android-widget';

interface PrimitiveProps extends ClickActionProps {
  style?: FlexWidgetStyle & TextWidgetStyle;
  children?: ReactNode;
}

const CLASS_NAMES = new Map<unknown, string>([
  [FlexWidget, 'linear-layout'],
  [OverlapWidget, 'frame-layout'],
  [TextWidget, 'text-view'],
  [ImageWidget, 'image-view'],
  [SvgWidget, 'image-view'],
]);

/** The remaining properties have the same name and meaning in CSS. */
function convertStyle({
  width,
  height,
  flex,
  flexGap,
  padding = 0,
  paddingHorizontal = padding,
  paddingVertical = padding,
  ...style
}: FlexWidgetStyle & TextWidgetStyle): CSSProperties {
  return {
    width: width === 'match_parent' ? '100%' : width,
    height: height === 'match_parent' ? '100%' : height,
    // A wrap_content view is limited to the width that its parent has left.
    ...(width === undefined && { maxWidth: '100%', minWidth: 0, flexShrink: 1 }),
    flexGrow: flex,
    gap: flexGap,
    paddingLeft: paddingHorizontal,
    paddingRight: paddingHorizontal,
    paddingTop: paddingVertical,
    paddingBottom: paddingVertical,
    ...style,
  };
}

function renderContent({ type, props }: ReactElement): ReactNode {
  if (type === TextWidget) {
    const { text, maxLines } = props as TextWidgetProps;
    const wordBreak = maxLines === 1 ? 'break-all' : 'normal';
    return <span style={{ WebkitLineClamp: maxLines, wordBreak }}>{text}</span>;
  }
  if (type === SvgWidget) {
    const { svg } = props as { svg: string };
    return <img alt="" src={`data:image/svg+xml,${encodeURIComponent(svg)}`} />;
  }
  if (type === ImageWidget) {
    const { image } = props as ImageWidgetProps;
    return <img alt="" src={typeof image === 'string' ? image : Asset.fromModule(image).uri} />;
  }
  return Children.map(
    (props as PrimitiveProps).children,
    (child) => isValidElement(child) && <AndroidWidgetView element={child} />,
  );
}

/** Expands components as the library does, and draws each of its primitives as a browser view. */
export function AndroidWidgetView({ element }: { element: ReactElement }): ReactElement {
  const className = CLASS_NAMES.get(element.type);
  if (!className) {
    const renderComponent = element.type as (props: unknown) => ReactElement;
    return <AndroidWidgetView element={renderComponent(element.props)} />;
  }
  const { style = {}, clickActionData, accessibilityLabel } = element.props as PrimitiveProps;
  const viewProps = { className, style: convertStyle(style), children: renderContent(element) };
  return clickActionData ? (
    <a href={String(clickActionData.uri)} title={accessibilityLabel} {...viewProps} />
  ) : (
    <div {...viewProps} />
  );
}
