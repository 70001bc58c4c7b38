module.exports = require('@bargemark/mobile/babel.config');
