const { basename } = require('node:path');

// Preloaded in a thread, this runs the built worker, which starts in half the time of its source.
require.extensions['.ts'] = (worker, path) => {
  worker.exports = require(`../../backend/dist/${basename(path, '.ts')}`);
};
