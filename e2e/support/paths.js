const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

module.exports = {
  ROOT_DIRECTORY,
  PREVIEW_BUILD_DIRECTORY: path.join(ROOT_DIRECTORY, 'dev/preview/dist'),
  SERVER_BINARY: path.join(ROOT_DIRECTORY, 'dist/dev-server'),
  SAMPLE_PHOTO: path.join(ROOT_DIRECTORY, 'assets/icon.png'),
};
