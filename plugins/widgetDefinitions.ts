import type configureWidgets from 'expo-widgets/plugin';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import type { Catalog } from '../src/i18n/Catalog';
import { CATALOGS } from '../src/i18n/catalogs';
import type { WidgetName } from '../src/widgets/selectWidgetWishes';

type IosWidget = NonNullable<ReturnType<typeof configureWidgets>[1]['widgets']>[number];
type AndroidWidget = WithAndroidWidgetsParams['widgets'][number];

/** name is the widget's identifier in src/widgets; key selects its strings and preview image. */
export const WIDGETS = [
  { name: 'JarWidget', key: 'jar', family: 'systemSmall' },
  { name: 'PhotoWallWidget', key: 'photoWall', family: 'systemSmall' },
  { name: 'BoardWidget', key: 'board', family: 'systemMedium' },
] as const satisfies { name: WidgetName; key: string; family: string }[];

const ANDROID_SIZES = {
  systemSmall: { minWidth: '110dp', minHeight: '110dp', targetCellWidth: 2, targetCellHeight: 2 },
  systemMedium: { minWidth: '250dp', minHeight: '110dp', targetCellWidth: 4, targetCellHeight: 2 },
} as const;

/** SwiftUI uses the English displayName and description as keys into the string catalog. */
export function listIosWidgets(): IosWidget[] {
  return WIDGETS.map(({ name, key, family }) => ({
    name,
    displayName: CATALOGS.en.widgets.kinds[key].name,
    description: CATALOGS.en.widgets.kinds[key].description,
    // expo-widgets does not export its WidgetFamily enum.
    supportedFamilies: [family] as IosWidget['supportedFamilies'],
    contentMarginsDisabled: true,
  }));
}

export function listAndroidWidgets(): AndroidWidget[] {
  return WIDGETS.map(({ name, key, family }) => ({
    name,
    label: `@string/${key}_widget_name`,
    description: `@string/${key}_widget_description`,
    previewImage: `./assets/widgetPreviews/${key}.png`,
    resizeMode: 'horizontal|vertical',
    ...ANDROID_SIZES[family],
  }));
}

/** Returns the string resources that listAndroidWidgets refers to, by resource name. */
export function getAndroidWidgetStrings({ widgets }: Catalog): Record<string, string> {
  return Object.fromEntries(
    WIDGETS.flatMap(({ key }) => [
      [`${key}_widget_name`, widgets.kinds[key].name],
      [`${key}_widget_description`, widgets.kinds[key].description],
    ]),
  );
}
