import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  PBXCopyFilesBuildPhase,
  PBXFileReference,
  PBXNativeTarget,
  XcodeProject,
} from '@bacons/xcode';
import plist from '@expo/plist';

import { readText } from './readFiles';
import { runCheck } from './runCheck';
import { PLACEHOLDER_TEAM_ID } from './runExpoTool';
import { version } from '../../package.json';
import { WIDGETS } from '../../plugins/widgetDefinitions';

function checkTargets(iosDirectory: string): void {
  const project = XcodeProject.open(path.join(iosDirectory, 'Brimful.xcodeproj/project.pbxproj'));
  const targets = project.rootObject.props.targets.filter((target) => PBXNativeTarget.is(target));
  const [appTarget, widgetTarget, watchTarget] = targets;

  runCheck('iOS: the targets are the app, the widget extension and the watch app', () => {
    assert.deepEqual(
      targets.map((target) => target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')),
      ['app.brimful', 'app.brimful.widgets', 'app.brimful.watchkitapp'],
    );
  });

  runCheck('iOS: every target has APPLE_TEAM_ID and the package version', () => {
    for (const target of targets) {
      assert.equal(target.getDefaultBuildSetting('DEVELOPMENT_TEAM'), PLACEHOLDER_TEAM_ID);
      assert.equal(target.getDefaultBuildSetting('MARKETING_VERSION'), version);
    }
  });

  runCheck('iOS: the app embeds the widget extension and the watch app', () => {
    const embeddedPaths = appTarget?.props.buildPhases
      .filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path));
    assert.deepEqual(embeddedPaths, ['ExpoWidgetsTarget.appex', 'BrimfulWatch.app']);
  });

  runCheck('iOS: the release build writes a source map, as the measured bundle does', () => {
    const releaseConfiguration =
      appTarget?.props.buildConfigurationList.props.buildConfigurations.find(
        (configuration) => configuration.props.name === 'Release',
      );
    const buildSettings = releaseConfiguration?.props.buildSettings ?? {};
    assert.ok('SOURCEMAP_FILE' in buildSettings, 'SOURCEMAP_FILE is not set');
  });

  runCheck('iOS: the watch app names the phone app as its companion', () => {
    assert.equal(
      watchTarget?.getDefaultBuildSetting('INFOPLIST_KEY_WKCompanionAppBundleIdentifier'),
      'app.brimful',
    );
  });

  runCheck('iOS: the widget extension compiles its string catalog', () => {
    const reference = widgetTarget?.getResourcesBuildPhase().props.files[0]?.props.fileRef;
    assert.ok(PBXFileReference.is(reference), 'The Resources phase is empty');
    assert.equal(reference.props.lastKnownFileType, 'text.json.xcstrings');
    assert.ok(existsSync(reference.getRealPath()), `${reference.getRealPath()} is missing`);
  });
}

function checkInfoPlist(iosDirectory: string): void {
  const infoPlist = plist.parse(readText(iosDirectory, 'Brimful/Info.plist'));

  runCheck('iOS: the app opens app:// links', () => {
    assert.deepEqual(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes, ['app', 'app.brimful']);
  });

  runCheck('iOS: the only usage descriptions are camera and photos', () => {
    assert.deepEqual(
      Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
      ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'],
    );
  });

  runCheck('iOS: there are no Live Activities or background modes', () => {
    assert.equal(infoPlist.NSSupportsLiveActivities, undefined);
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  runCheck("iOS: AsyncStorage is included in the phone's backup", () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });
}

export function checkIosProject(projectRoot: string): void {
  const iosDirectory = path.join(projectRoot, 'ios');
  checkTargets(iosDirectory);
  checkInfoPlist(iosDirectory);

  for (const targetName of ['Brimful', 'ExpoWidgetsTarget']) {
    runCheck(`iOS: the only entitlement of ${targetName} is the app group`, () => {
      assert.deepEqual(
        { ...plist.parse(readText(iosDirectory, targetName, `${targetName}.entitlements`)) },
        { 'com.apple.security.application-groups': ['group.app.brimful'] },
      );
    });
  }

  for (const { name, family } of WIDGETS) {
    runCheck(`iOS: the widget extension offers ${name} as ${family}`, () => {
      const directory = path.join(iosDirectory, 'ExpoWidgetsTarget');
      assert.match(readText(directory, 'index.swift'), new RegExp(`\\b${name}\\(\\)`));
      assert.match(readText(directory, `${name}.swift`), new RegExp(`\\[\\.${family}\\]`));
    });
  }
}
