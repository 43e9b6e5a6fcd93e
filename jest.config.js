const transformedPackages = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@nkzw',
  '@shopify/flash-list',
  'gifted-charts-core',
];

const aliases = { '^@/(.*)$': '<rootDir>/$1' };

/** Component tests (*.test.tsx) run once for each platform. */
function createComponentProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // React Native's mocks would otherwise retain the listeners and trees of a file's earlier tests.
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupComponentTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${transformedPackages.join('|')}))`,
      // These are published as plain CommonJS.
      '/node_modules/react-native-(screens|svg)/lib/commonjs/',
      // These are part of the transformer.
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '\\.(html|pmtiles)$': '<rootDir>/test/assetModule.ts',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...aliases,
    },
  };
}

const nodeProject = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', platform: 'web', isServer: true } }] },
  moduleNameMapper: aliases,
};

module.exports = {
  // With a cold cache, the first test that mounts the app also compiles every screen.
  testTimeout: 180_000,
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: '100%',
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.server.test.ts'] },
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['**/*.server.test.ts'],
      globalSetup: '<rootDir>/test/server/build-server.ts',
    },
    createComponentProject('ios'),
    createComponentProject('android'),
  ],
};
