const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const PREVIEW_BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/preview/dist');
const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'dist/dev-server');
const SAMPLE_PHOTO = path.join(ROOT_DIRECTORY, 'assets/icon.png');

module.exports = { ROOT_DIRECTORY, PREVIEW_BUILD_DIRECTORY, SERVER_BINARY, SAMPLE_PHOTO };
