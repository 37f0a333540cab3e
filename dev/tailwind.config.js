const path = require('node:path');
const frontendConfig = require('../frontend/tailwind.config.js');

module.exports = {
  ...frontendConfig,
  content: [...frontendConfig.content, path.join(__dirname, '{browser,menu}/**/*.tsx')],
};
