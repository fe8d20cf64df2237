const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const toolingOnly = {
  regex: '(^|/)(dev|test|e2e|bench)/',
  message: 'The app ships without dev and test code.',
};
const entryOnly = {
  regex: 'services/device',
  message: 'Device services are handed in by index.ts.',
};
const impure = {
  regex: '^(react|expo|zustand|@react|@expo|@shopify|@/(?!domain/))',
  message: 'domain/ holds pure rules.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const missingInHermes = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name=/^(map|filter|find|some|every|reduce|forEach|flatMap|take|drop|toArray)$/]',
].map((selector) => ({ selector, message: 'Hermes does not have this.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expo,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['index.ts'], rules: forbid(toolingOnly) },
  {
    files: ['src/**'],
    rules: {
      ...forbid(toolingOnly, entryOnly),
      'no-restricted-syntax': [
        'error',
        ...missingInHermes,
        {
          selector: 'CallExpression > SpreadElement',
          message: 'Hermes throws when a large array is spread into a call.',
        },
      ],
    },
  },
  { files: ['src/domain/**'], rules: forbid(toolingOnly, impure) },
]);
