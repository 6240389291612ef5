const ALIASES = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

/** Components, device adapters and widgets run under the preset of each phone platform. */
function createPhoneProject(platform) {
  const otherPlatform = platform === 'ios' ? 'android' : 'ios';
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx', '**/src/{device,widgets}/**/*.test.ts'],
    testPathIgnorePatterns: [`/${otherPlatform}/`, `\\.${otherPlatform}\\.test\\.`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [
      '<rootDir>/test/setUpPropertyTests.ts',
      '<rootDir>/test/setUpNativeLibraries.ts',
    ],
    moduleNameMapper: {
      ...ALIASES,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      roots: ['<rootDir>/src', '<rootDir>/dev'],
      testEnvironment: '<rootDir>/test/TimeZoneEnvironment.js',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/src/device/', '/src/widgets/'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpPropertyTests.ts'],
      moduleNameMapper: ALIASES,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
