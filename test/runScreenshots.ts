import { runJest } from './support/runJest';

runJest(['--config=jest.screenshots.config.js', ...process.argv.slice(2)]);
