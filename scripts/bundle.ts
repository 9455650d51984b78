import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { assertNoDevelopmentCode } from './assertNoDevelopmentCode';
import { buildReleaseFunctions } from './buildFunctions';
import { runScript } from './runScript';

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function formatFileSize(filePath: string): string {
  return `${(statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Returns the path of the minified JavaScript bundle. */
function bundleApp(platform: string): string {
  const outputDirectory = `build/${platform}`;
  const bundlePath = `${outputDirectory}/index.bundle`;
  mkdirSync(outputDirectory, { recursive: true });
  execFileSync('react-native', [
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    `--platform=${platform}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);
  assertNoDevelopmentCode(bundlePath);
  return bundlePath;
}

/** Returns the path of the bytecode file. */
function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  // The flags of the native release builds. The source map moves debug data out of the bytecode.
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return bytecodePath;
}

runScript(async () => {
  for (const platform of ['android', 'ios']) {
    const bundlePath = bundleApp(platform);
    const bytecodePath = compileBytecode(bundlePath);
    console.log(
      `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of Hermes bytecode`,
    );
  }
  console.log(
    `functions: ${formatFileSize(await buildReleaseFunctions())} of JavaScript`,
  );
});
