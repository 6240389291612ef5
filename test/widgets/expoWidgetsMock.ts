import { Directory, Paths } from 'expo-file-system';

/** The app group's UserDefaults: the layout and the props of each widget, by name. */
export const storedWidgets = new Map<string, { layout: string; props: object }>();

export const APP_GROUP_DIRECTORY = new Directory(Paths.document, 'appGroup');

/** UserDefaults raises an exception for a value that is not a property list. */
function assertPropertyList(value: unknown, keyPath: string) {
  if (value === null || value === undefined) throw new Error(`${keyPath} is ${value}`);
  if (typeof value !== 'object') return;
  for (const [key, item] of Object.entries(value)) assertPropertyList(item, `${keyPath}.${key}`);
}

/** Replaces expo-widgets. */
export const expoWidgetsMock = {
  widgetsDirectory: APP_GROUP_DIRECTORY.uri,
  createWidget(name: string, layout: string) {
    storedWidgets.set(name, { layout, props: {} });
    return {
      updateSnapshot(props: object) {
        assertPropertyList(props, 'props');
        storedWidgets.set(name, { layout, props });
      },
    };
  },
};
