import type { IosWidgetProps } from '@/widgets/ios/createIosProps';
import { IOS_LAYOUTS } from '@/widgets/ios/iosLayouts';
import type { WidgetName } from '@/widgets/selectWidgetWishes';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactNode } from 'react';

import type { Environment, Modifier, Size, View } from './swiftUi/layoutModel';
import { MODIFIERS } from './swiftUi/modifiers';
import { VIEWS } from './swiftUi/views';

const ROOT_ENVIRONMENT: Environment = {
  color: 'black',
  tint: 'blue',
  fontSize: 17,
  fontWeight: 400,
  lineLimit: Infinity,
  minimumScaleFactor: 1,
  isTextCentered: false,
};

function createElement(
  createView: (props: object) => View,
  { children, modifiers = [], ...props }: { children?: unknown; modifiers?: Modifier[] },
): View {
  const view = createView({ ...props, children: [children].flat(2).filter(Boolean) });
  return modifiers.reduce((innerView, modifier) => modifier(innerView), view);
}

/** The free variables of a compiled layout, in a production and in a development bundle. */
const LAYOUT_SCOPE = {
  globalThis: { ...VIEWS, ...MODIFIERS },
  _jsx: createElement,
  _jsxs: createElement,
  _jsxDEV: createElement,
  _jsxFileName: '',
};

interface IosWidgetViewProps {
  widgetName: WidgetName;
  widgetProps: IosWidgetProps;
  environment: Partial<WidgetEnvironment>;
  size: Size;
}

/** Evaluates the layout string that the extension receives, with browser views for SwiftUI's. */
export function IosWidgetView({
  widgetName,
  widgetProps,
  environment,
  size,
}: IosWidgetViewProps): ReactNode {
  const evaluateLayout = new Function(
    ...Object.keys(LAYOUT_SCOPE),
    `return ${IOS_LAYOUTS[widgetName]}`,
  );
  const view: View = evaluateLayout(...Object.values(LAYOUT_SCOPE))(widgetProps, environment);
  return view.layOut(size, ROOT_ENVIRONMENT).renderContent();
}
