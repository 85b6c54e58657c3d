// Jest loads CommonJS, so packages whose names start with these prefixes are transformed too.
// prettier-ignore
const ESM_PACKAGES = [
  '@mapbox', 'clipper2-ts', 'flatqueue', 'geojson-vt', 'geokdbush', 'jose', 'kdbush', 'nanoid', 'p-',
  'pbf', 'polylabel', 'supercluster', 'tinyqueue', 'yocto-queue',
];
// prettier-ignore
const REACT_NATIVE_PACKAGES = [
  '@?firebase', '@?react-native', '@react-navigation', '@reduxjs', 'immer', 'react-redux',
  'react-error-boundary', 'uuid',
];

function ignoreAllExcept(packagePrefixes) {
  return [`node_modules/(?!${packagePrefixes.join('|')})`];
}

const NODE_PROJECT = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: ignoreAllExcept(ESM_PACKAGES),
  modulePathIgnorePatterns: ['<rootDir>/generated/', '/functions/lib/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...NODE_PROJECT,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,src,functions/src,viewer,scripts,dev}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/src/services/native/'],
    },
    {
      displayName: 'component',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/services/native/**/*.test.ts'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transform: { '\\.m?[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ignoreAllExcept([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
      modulePathIgnorePatterns: NODE_PROJECT.modulePathIgnorePatterns,
    },
    {
      ...NODE_PROJECT,
      displayName: 'emulator',
      testMatch: ['<rootDir>/tests/{rules,functions,api}/**/*.test.ts'],
    },
    {
      ...NODE_PROJECT,
      displayName: 'recorded',
      testMatch: ['<rootDir>/tests/recorded/**/*.test.ts'],
    },
  ],
};
