import { runJest } from './support/runJest';

runJest(process.argv.slice(2));
