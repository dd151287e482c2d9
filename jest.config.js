const ES_MODULES = ['i18n-js', 'make-plural', 'bignumber.js', 'standard-navigation', 'uniwind', 'culori'];

function project(platform, folders) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  // The same caller as Metro's, so that tests run what the React Compiler makes of the code.
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/*.test.js`),
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    moduleNameMapper: { '\\.css$': `<rootDir>/.expo/styles/${platform}.cjs` },
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/support/compileStyles.js',
  // From a cold cache, a file's first test also compiles the app. The limit is only there to end a hang.
  testTimeout: 600_000,
  projects: [
    project('ios', ['screens', 'device', 'services', 'rules', 'project']),
    project('android', ['screens', 'device']),
  ],
};
