module.exports = {
  // Reanimated is installed, but not used, so nothing needs its plugin.
  presets: [['babel-preset-expo', { reanimated: false, worklets: false }]],
  // Metro handles `import()` itself. Jest needs it turned into `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
