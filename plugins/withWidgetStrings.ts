import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withStringsXml,
  withXcodeProject,
  type XcodeProject,
} from 'expo/config-plugins';

import { getAndroidWidgetStrings, WIDGETS } from './widgetDefinitions';
import {
  STRING_CATALOG_FILE_NAME,
  type StringSelectors,
  writeStringCatalog,
} from './writeStringCatalog';
import { CATALOGS } from '../src/i18n/catalogs';

/** The name that expo-widgets gives to its Xcode target, group and directory. */
const TARGET_NAME = 'ExpoWidgetsTarget';

function createStringSelectors(): StringSelectors {
  const selectors: StringSelectors = {};
  for (const { key } of WIDGETS) {
    const english = CATALOGS.en.widgets.kinds[key];
    selectors[english.name] = ({ widgets }) => widgets.kinds[key].name;
    selectors[english.description] = ({ widgets }) => widgets.kinds[key].description;
  }
  return selectors;
}

/** The target has no Resources phase, and Expo's helpers do not know the catalog's file type. */
function addStringCatalog(project: XcodeProject, targetKey: string): void {
  const groupKey = project.findPBXGroupKey({ name: TARGET_NAME });
  const file = project.addFile(STRING_CATALOG_FILE_NAME, groupKey, {
    lastKnownFileType: 'text.json.xcstrings',
  });
  const buildFile = { ...file, uuid: project.generateUuid(), target: targetKey };
  project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetKey);
  project.addToPbxBuildFileSection(buildFile);
  project.addToPbxResourcesBuildPhase(buildFile);
}

const withIosStringCatalog: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    const targetKey = project.findTargetKey(TARGET_NAME);
    if (!targetKey) {
      throw new Error(
        `Xcode target "${TARGET_NAME}" is missing: list withWidgetStrings before expo-widgets`,
      );
    }
    writeStringCatalog(
      path.join(modRequest.platformProjectRoot, TARGET_NAME),
      createStringSelectors(),
    );
    addStringCatalog(project, targetKey);
    for (const language of Object.keys(CATALOGS)) project.addKnownRegion(language);
    return modConfig;
  });

/** The translations come from the config's `locales`; Android also requires a default for each. */
const withAndroidDefaultStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (modConfig) => {
    const items = Object.entries(getAndroidWidgetStrings(CATALOGS.en)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    );
    modConfig.modResults = AndroidConfig.Strings.setStringItem(items, modConfig.modResults);
    return modConfig;
  });

/** Localizes the names and descriptions in the widget galleries. */
const withWidgetStrings: ConfigPlugin = (config) =>
  withAndroidDefaultStrings(withIosStringCatalog(config));

export default withWidgetStrings;
