import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

import { writeStringCatalog } from './writeStringCatalog';

/** Adds the text that the watch shows before its first payload. Xcode builds the whole directory. */
const withWatchStrings: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      writeStringCatalog(path.join(modConfig.modRequest.projectRoot, 'targets/watch'), {
        notSyncedTitle: ({ native }) => native.watchNotSyncedTitle,
        notSyncedMessage: ({ native }) => native.watchNotSyncedMessage,
      });
      return modConfig;
    },
  ]);

export default withWatchStrings;
