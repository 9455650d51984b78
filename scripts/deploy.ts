import { execFileSync } from 'node:child_process';
import { buildReleaseFunctions } from './buildFunctions';
import { runScript } from './runScript';

runScript(async () => {
  await buildReleaseFunctions();
  execFileSync('firebase', ['deploy', ...process.argv.slice(2)], {
    stdio: 'inherit',
  });
});
