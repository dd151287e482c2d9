const ES_MODULES = ['i18n-js', 'make-plural', 'bignumber.js', 'standard-navigation'];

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
    moduleNameMapper: { '\\.css$': '<rootDir>/tests/fakes/stylesheet.js' },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    project('ios', ['screens', 'device', 'services', 'rules', 'project']),
    project('android', ['screens', 'device']),
  ],
};
