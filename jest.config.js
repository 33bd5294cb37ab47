// Packages that use `import`, which Jest cannot run until Babel rewrites it.
const ESM_ONLY = [
  '@electric-sql',
  '@exodus',
  'uuid',
  'jose',
  'cookie',
  'emoji-regex',
];

const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.[cm]?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        compact: true,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          ['@babel/preset-typescript', {allowDeclareFields: true}],
        ],
      },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_ONLY.join('|')})/)`],
  setupFiles: ['<rootDir>/testing/seedProperties.js'],
};

const NEED_BABEL = [
  ...ESM_ONLY,
  'react-native[\\w-]*',
  '@react-native[\\w-]*',
  '@react-navigation',
  '@gorhom',
  'supercluster',
  'kdbush',
  '@shopify',
  '@dr.pogodin',
];

const components = {
  displayName: 'components',
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  transformIgnorePatterns: [`node_modules/(?!(${NEED_BABEL.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/testing/seedProperties.js',
    '<rootDir>/testing/nativeEdge.js',
  ],
};

module.exports = {
  projects: [logic, components],
  testTimeout: 60_000,
  // The query cache keeps timers for minutes, which would hold a run open.
  forceExit: true,
};
