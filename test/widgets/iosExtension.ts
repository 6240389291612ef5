import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import vm from 'node:vm';

/** Builds the JavaScript runtime that Xcode embeds in the widget extension. */
function buildExtensionBundle() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'brimful-widgets-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const scriptPath = 'node_modules/expo-widgets/scripts/build-bundle.mjs';
  const env = {
    ...process.env,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  try {
    execFileSync(process.execPath, [scriptPath, process.cwd(), '--bundle-output', bundlePath], {
      env,
      stdio: 'pipe',
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

function flattenNode(node) {
  return [node, ...[node.props.children].flat().filter(Boolean).flatMap(flattenNode)];
}

export function findModifiers(node, type: string) {
  return (node.props.modifiers ?? []).filter((modifier) => modifier.$type === type);
}

function summarizeTree(root) {
  const nodes = flattenNode(root);
  const listProps = (name: string) => nodes.flatMap((node) => node.props[name] ?? []);
  const listModifiers = (type: string) => nodes.flatMap((node) => findModifiers(node, type));
  return {
    nodes,
    texts: listProps('text'),
    imageUris: listProps('uiImage'),
    symbolNames: listProps('systemName'),
    progressValues: listProps('value'),
    linkUrls: listProps('destination'),
    widgetUrls: listModifiers('widgetURL').map((modifier) => modifier.url),
    accessibilityLabels: listModifiers('accessibilityLabel').map((modifier) => modifier.label),
    backgroundColor: findModifiers(root, 'containerBackground')[0]?.style.color,
  };
}

/** Returns a function that evaluates a layout as WidgetsJSRuntime.swift does. */
export function startIosExtension() {
  const context = vm.createContext();
  vm.runInContext(buildExtensionBundle(), context);
  return function renderLayout(layout: string, props: object, environment: object) {
    context.__expoWidgetLayout = vm.runInContext(`(${layout})`, context);
    return summarizeTree(context.__expoWidgetRender(props, environment));
  };
}

function listMatches(filePaths: string[], pattern: RegExp) {
  return filePaths.flatMap((filePath) =>
    Array.from(
      readFileSync(`node_modules/${filePath}`, 'utf8').matchAll(pattern),
      (match) => match[1],
    ),
  );
}

/** The extension silently draws nothing for any other node type. */
export function listSupportedNodeTypes() {
  return listMatches(['expo-widgets/ios/Widgets/DynamicView.swift'], /case "(\w+)":/g);
}

export function listSupportedModifiers() {
  return listMatches(
    [
      '@expo/ui/ios/Modifiers/ViewModifierRegistry.swift',
      '@expo/ui/ios/Modifiers/View+ModifierArray.swift',
      'expo-widgets/ios/Widgets/WidgetModifiers.swift',
    ],
    /(?:register\(|case |== )"(\w+)"/g,
  );
}
