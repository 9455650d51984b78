import { appendFileSync, readFileSync, writeFileSync } from 'node:fs';

/** The emulator reports index usage per project but cannot list its projects, so Jest's workers record them here. */
const REGISTRY_PATH = 'build/test-project-ids.txt';

export function resetProjectIds() {
  writeFileSync(REGISTRY_PATH, '');
}

export function registerProjectId(projectId: string) {
  appendFileSync(REGISTRY_PATH, `${projectId}\n`);
}

export function readProjectIds() {
  return readFileSync(REGISTRY_PATH, 'utf8').split('\n').filter(Boolean);
}
