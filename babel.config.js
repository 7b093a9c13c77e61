module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['PORCHNOTE_API_URL', 'PORCHNOTE_SENTRY_DSN'] },
    ],
  ],
};
