const { SETTING_NAMES } = require('./buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: SETTING_NAMES }],
  ],
};
