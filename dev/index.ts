/* eslint-disable @typescript-eslint/no-require-imports */
import '@expo/metro-runtime';

import { Platform } from 'react-native';

// Each branch is required lazily, because its imports cannot be evaluated on the other platform.
if (Platform.OS === 'web') {
  require('./browser/startBrowserPreview').startBrowserPreview();
} else {
  require('./expoGo/startExpoGoApp').startExpoGoApp();
}
