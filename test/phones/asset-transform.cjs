const { pathToFileURL } = require('node:url');

/** An engine part becomes its address, which expo-asset takes as it does Metro's number. */
exports.process = (_, path) => ({
  code: `module.exports = ${JSON.stringify(pathToFileURL(path))};`,
});
