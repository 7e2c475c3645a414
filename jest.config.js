// The phone of the tests is in Seattle, as in the end-to-end tests.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'cheap-ruler',
  'lineclip',
  '@use-voltra',
  'three',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    transform: {
      // Jest's VM cannot run `import()`, which loads three.js for the ship card.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform }, plugins: ['dynamic-import-node'] },
      ],
    },
    // Looking up a global is slow in Jest's sandbox, and the geometry tests read this one millions of times.
    sandboxInjectedGlobals: ['Math'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    moduleNameMapper: {
      '^@/assets/(.*)$': '<rootDir>/assets/$1',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The encounter test runs the server's own zone shapes, whose ESM imports end in .js.
      '^(\\.{1,2}/.*)\\.js$': '$1',
      // Metro takes this component's source, whose worklets Babel can find. Jest would take its build.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '^@react-three/fiber$': '@react-three/fiber/native',
    },
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // Garbage otherwise takes a worker's heap to 1 GB, and freeing that exceeds the 500 ms that Jest allows for its exit.
  workerIdleMemoryLimit: '400MB',
  // Logic does not depend on the platform, so only component tests run under both presets.
  projects: [
    { ...createProject('ios'), testMatch: ['**/*.test.ts?(x)'] },
    { ...createProject('android'), testMatch: ['**/*.test.tsx'] },
  ],
};
