import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEVELOPMENT_PATH_PATTERN =
  /^(dev|test|bench)\/|node_modules\/react-native-web\//;

/** Throws when the source map beside bundlePath lists a development module. */
export function assertNoDevelopmentCode(bundlePath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const developmentPaths = sources
    .map(source => path.resolve(path.dirname(bundlePath), source))
    .map(absolutePath =>
      path.relative('.', absolutePath).replaceAll(path.sep, '/'),
    )
    .filter(relativePath => DEVELOPMENT_PATH_PATTERN.test(relativePath));
  if (developmentPaths.length > 0) {
    throw new Error(
      `${bundlePath} contains development code: ${developmentPaths.join(', ')}`,
    );
  }
}
