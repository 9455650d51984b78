const { execFileSync } = require('node:child_process');

/** Jest's global setup: it runs once, and only if a browser test is selected. */
module.exports = async function buildPreview() {
  execFileSync('vite', ['build', 'dev/preview'], {
    stdio: 'inherit',
    env: { ...process.env, NODE_ENV: 'production' },
  });
};
