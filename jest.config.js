const NODE_PROJECT = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  // Jest loads CommonJS, so packages that ship only ES modules are transformed too.
  transformIgnorePatterns: [
    'node_modules/(?!(@mapbox/(vector-tile|point-geometry)|clipper2-ts|pbf|supercluster|kdbush|rbush|flatbush|flatqueue|geokdbush|tinyqueue|quickselect|geojson-vt|earcut|polylabel|robust-predicates|d3-[a-z]+|internmap|p-[a-z]+|yocto-queue|nanoid|jose)/)',
  ],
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
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|react-redux|@reduxjs|immer|@?firebase|@mapbox|pbf|supercluster|kdbush|rbush|quickselect|d3-|internmap|p-|nanoid))',
      ],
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
