const LAYERS = {
  components: ['services', 'platform', 'formats', 'models'],
  services: ['platform', 'formats', 'models'],
  platform: ['models'],
  formats: ['models'],
  models: [],
  server: ['formats', 'models'],
};
const TESTS = ['**/*.test.*', 'testing/**', 'e2e/**', 'bench/**'];

const zones = Object.entries(LAYERS).map(([layer, allowed]) => ({
  target: `./${layer}`,
  from: Object.keys(LAYERS)
    .filter(other => other !== layer && !allowed.includes(other))
    .map(other => `./${other}`),
  message: `${layer} may import ${allowed.join(', ') || 'no other layer'}.`,
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['dist/', 'android/', 'ios/', 'data/', 'coverage/'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'import/no-restricted-paths': ['error', {zones}],
    // `void` marks a promise that is deliberately left running.
    'no-void': 'off',
    'no-bitwise': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parser: '@typescript-eslint/parser',
    },
    {
      files: ['services/**', 'formats/**', 'models/**', 'server/**'],
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
    {files: TESTS, rules: {'import/no-restricted-paths': 'off'}},
  ],
};
