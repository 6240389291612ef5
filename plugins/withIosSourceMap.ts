import { type ConfigPlugin, withXcodeProject } from 'expo/config-plugins';

/**
 * With a source map, Hermes leaves about 1.2 MB of debug information out of the bytecode. Android
 * release builds write one by default; iOS builds do when SOURCEMAP_FILE is set.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    modConfig.modResults.updateBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
      modConfig.modRequest.projectName,
    );
    return modConfig;
  });

export default withIosSourceMap;
