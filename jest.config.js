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

module.exports = {projects: [logic], testTimeout: 60_000};
