// Compiles global.css for each phone with Metro's own transformer, so that tests draw with the real styles.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');

const FOLDER = '.expo/styles';

module.exports = async () => {
  const { projectRoot, transformer, transformerPath } = require('../../metro.config');
  mkdirSync(FOLDER, { recursive: true });
  for (const platform of ['ios', 'android']) {
    const options = { platform, type: 'module', dev: false, minify: false, customTransformOptions: {} };
    const { output } = await require(transformerPath).transform(
      transformer,
      projectRoot,
      'global.css',
      readFileSync('global.css'),
      options,
    );
    // Metro hands each module to `__d`.
    const runner =
      'const __d = (factory) => factory(global, require, null, null, module, exports, ["uniwind"]);';
    writeFileSync(`${FOLDER}/${platform}.cjs`, `${runner}\n${output[0].data.code}`);
  }
};
