import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';

import type { IosWidgetProps } from './createIosProps';

/**
 * The globals of the widget extension. Babel turns a function with the 'widget' directive into a
 * string that the extension evaluates, so it can use only these and its own parameters. Layouts
 * import them as types: a value import would also load the iOS views in the Android app.
 */
export type WidgetGlobals = typeof Views & typeof Modifiers;

/** WidgetKit's placeholder has no props. */
export type LayoutProps = IosWidgetProps | { styles?: undefined };

export type Font = Parameters<typeof Modifiers.font>[0];
