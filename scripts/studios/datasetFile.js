const path = require('node:path');

// Plain JavaScript, because metro.config.js reads it too.
const folder = path.resolve(process.env.STUDIOS_DIR || path.join(__dirname, '../../data/studios'));

module.exports = { datasetFile: path.join(folder, 'imported.json') };
