const { readdirSync } = require('node:fs');
const path = require('node:path');

const IMAGE_DIRECTORY = '../../assets/watch';

const imageEntries = readdirSync(path.join(__dirname, IMAGE_DIRECTORY))
  .filter((fileName) => fileName.endsWith('.png'))
  .map((fileName) => [path.parse(fileName).name, { '2x': `${IMAGE_DIRECTORY}/${fileName}` }]);

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'BrimfulWatch',
  displayName: 'Brimful',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icons/watch.png',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
  images: Object.fromEntries(imageEntries),
};
