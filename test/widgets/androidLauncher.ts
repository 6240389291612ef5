// Import this file before react-native-android-widget, which reads its native module at import.
import { AppRegistry, NativeModules } from 'react-native';

const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const drawnTrees = new Map();

function createWidgetInfo(widgetName: string) {
  return { widgetName, widgetId: 1, width: widgetName === 'BoardWidget' ? 340 : 160, height: 160 };
}

NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [createWidgetInfo(widgetName)],
  drawWidgetById: (trees, widgetName) => drawnTrees.set(widgetName, trees),
};

function flattenNode(node) {
  return [node, ...node.children.flatMap(flattenNode)];
}

/** Summarizes the last tree that the library passed to drawWidgetById. */
export function getDrawnWidget(widgetName: string, systemScheme = 'light') {
  const root = drawnTrees.get(widgetName)[systemScheme];
  const nodes = flattenNode(root);
  const listProps = (name: string) => nodes.flatMap((node) => node.props[name] ?? []);
  return {
    nodes,
    texts: listProps('text'),
    svgStrings: listProps('svgString'),
    imageUris: listProps('image').map((image) => image.uri),
    linkUrls: nodes
      .filter((node) => node.props.clickAction === 'OPEN_URI')
      .map((node) => node.props.clickActionData.uri),
    accessibilityLabels: listProps('accessibilityLabel'),
    backgroundColor: root.props.backgroundColor,
  };
}

/** Runs the registered headless task, as Android does when the user adds a widget. */
export async function addWidget(widgetName: string, size = {}) {
  const [, provideTask] = registerHeadlessTask.mock.lastCall;
  drawnTrees.delete(widgetName);
  await provideTask()({ ...createWidgetInfo(widgetName), ...size, widgetAction: 'WIDGET_ADDED' });
  return getDrawnWidget(widgetName);
}
