// nativewind starts Tailwind without a configuration path, so it reads the one in this directory.
module.exports = require('@bargemark/mobile/tailwind.config');
