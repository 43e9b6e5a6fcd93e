const componentTestOptions = {
  // Metro's profile for Hermes. jest-expo names no engine, which would compile classes and async functions too.
  unstable_transformProfile: 'hermes-stable',
  // Jest reloads every module for each test file, so an import is evaluated on its first use.
  lazyImports: () => true,
};

module.exports = (api) => {
  const isComponentTest = api.caller((caller) => caller?.bundler === 'jest');
  // Jest inlines source maps and keeps the result in memory, so the packages' own maps are left out.
  return isComponentTest
    ? { presets: [['babel-preset-expo', componentTestOptions]], inputSourceMap: false }
    : { presets: ['babel-preset-expo'] };
};
