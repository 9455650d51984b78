import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { dependencies } from '../functions/package.json';
import { assertNoDevelopmentCode } from './assertNoDevelopmentCode';

/**
 * Writes a self-contained functions directory. Cloud builds cannot resolve a
 * workspace package, so @pipit/domain is bundled and the other direct
 * dependencies are listed with their exact versions.
 */
export async function buildFunctions(
  entryPath: string,
  outputDirectory: string,
): Promise<void> {
  const registryDependencies = Object.fromEntries(
    Object.entries(dependencies).filter(
      ([name]) => !name.startsWith('@pipit/'),
    ),
  );
  await build({
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(registryDependencies),
  });
  const manifest = {
    name: 'pipit-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: registryDependencies,
  };
  await writeFile(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
}

/** Builds the directory that firebase.json deploys, and returns its bundle's path. */
export async function buildReleaseFunctions(): Promise<string> {
  const bundlePath = 'build/functions/index.js';
  await buildFunctions('functions/src/index.ts', path.dirname(bundlePath));
  assertNoDevelopmentCode(bundlePath);
  return bundlePath;
}
