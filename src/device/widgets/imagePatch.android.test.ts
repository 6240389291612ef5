import { readFileSync } from 'node:fs';

const SOURCE_PATH =
  'node_modules/react-native-android-widget/android/src/main/java/com/reactnativeandroidwidget/RNWidget.java';

// Fails after an install that skipped the postinstall script.
it('has the random token in the image file names of the installed library', () => {
  expect(readFileSync(SOURCE_PATH, 'utf8')).toMatch(/fileName = "widget_" \+ .*getImageToken\(/);
});
