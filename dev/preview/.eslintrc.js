module.exports = {
  overrides: [{ files: ['*.mts'], parser: '@typescript-eslint/parser' }],
};
