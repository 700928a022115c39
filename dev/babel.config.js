module.exports = require('@glomera/mobile/babel.config');
