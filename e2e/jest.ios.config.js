module.exports = require('./jestShared').createScreenProject('ios', ['acceptance', 'screens']);
