import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import workletsManifest from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = `node_modules/.cache/worklets-${workletsManifest.version}`;
const SOURCE_PATTERN = /\.tsx?$/;
const LIBRARY_PATTERN =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-reanimated)\/.*\.js$/;
/** Matches the directive, and the imports and calls whose callbacks become worklets. */
const WORKLET_CODE_PATTERN =
  /worklet|react-native-reanimated|react-native-gesture-handler|useAnimated|useDerivedValue/;

async function compileWorklets(
  source: string,
  filename: string,
): Promise<string> {
  const { transformAsync } = await import('@babel/core');
  const result = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: ['react-native-worklets/plugin'],
  });
  return result!.code!;
}

/** Applies the worklets Babel plugin, without which animations do not run. Results are cached on disk. */
export const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {
      id: [SOURCE_PATTERN, LIBRARY_PATTERN],
      code: WORKLET_CODE_PATTERN,
    },
    async handler(source, filename) {
      const cacheKey = createHash('sha256')
        .update([process.env.NODE_ENV, filename, source].join('\n'))
        .digest('hex');
      const cachePath = path.join(CACHE_DIRECTORY, cacheKey);
      if (existsSync(cachePath)) {
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      }
      const code = await compileWorklets(source, filename);
      mkdirSync(CACHE_DIRECTORY, { recursive: true });
      writeFileSync(cachePath, code);
      return { code, map: null };
    },
  },
};
