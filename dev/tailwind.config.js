const path = require('node:path');
const app = require('../apps/mobile/tailwind.config');

module.exports = {
  ...app,
  content: [...app.content, path.join(__dirname, '{index.tsx,overlay/**/*.tsx}')],
};
