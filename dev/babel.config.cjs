module.exports = require('@doorsill/mobile/babel.config');
