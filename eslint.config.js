const reactNativeConfig = require('@react-native/eslint-config/flat');

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Release code must not import dev/.' };
const NATIVE_IMPORTS = {
  regex: 'services/native/',
  message: 'Only entry points import services/native/. Use useServices().',
};
const FIREBASE_IMPORTS = { regex: '^firebase/', message: 'Only src/api/ imports firebase.' };
const FRAMEWORK_IMPORTS = {
  regex: '^(react|@react|@reduxjs|firebase)|/(src|functions)/',
  message: 'domain/ must not import a framework or application code.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = [
  { ignores: ['generated/', '**/functions/lib/', 'android/', 'ios/', 'test-results/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'react/react-in-jsx-scope': 'off',
      'no-void': ['error', { allowAsStatement: true }],
      'no-nested-ternary': 'error',
    },
  },
  restrictImports(['functions/src/**', 'viewer/**', 'scripts/**', 'index.js'], [DEV_IMPORTS]),
  restrictImports(['domain/**'], [DEV_IMPORTS, FRAMEWORK_IMPORTS]),
  restrictImports(['src/**'], [DEV_IMPORTS, NATIVE_IMPORTS, FIREBASE_IMPORTS]),
  restrictImports(['src/api/**', 'src/services/native/**', 'src/types/**'], [DEV_IMPORTS]),
];
