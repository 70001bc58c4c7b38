module.exports = require('./jestShared').createScreenProject('android', ['acceptance']);
