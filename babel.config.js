module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, so the import() of a lazy screen has to become a require().
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
