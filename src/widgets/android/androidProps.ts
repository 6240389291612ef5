import type { ClickActionProps, HexColor } from 'react-native-android-widget';

import type { Colors } from '@/theme/colors';
import type { Theme } from '@/theme/createTheme';

import type { WidgetContent, WidgetLink } from '../createWidgetContent';

export interface AndroidTheme extends Theme {
  colors: Record<keyof Colors, HexColor>;
}

/** A layout is called once to draw a bitmap, so it can use no hooks. Sizes are in dp. */
export interface AndroidWidgetProps extends WidgetContent {
  theme: AndroidTheme;
  width: number;
  height: number;
}

export const FULL_SIZE = { width: 'match_parent', height: 'match_parent' } as const;
export const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

export function createLinkProps({ url, accessibilityLabel }: WidgetLink): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri: url }, accessibilityLabel };
}
