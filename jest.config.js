const ESM_ONLY = ['@exodus', 'uuid', 'jose', 'cookie', 'nodemailer'];

const logic = {
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          [
            '@babel/preset-env',
            // PGlite loads its WebAssembly through real dynamic imports.
            {targets: {node: 'current'}, exclude: ['transform-dynamic-import']},
          ],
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

module.exports = {projects: [logic, components], testTimeout: 60_000};
