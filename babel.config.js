module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS and cannot follow import() by itself.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
