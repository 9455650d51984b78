import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { assertNoDevelopmentCode } from '../../scripts/assertNoDevelopmentCode';
import { validateFirebaseConfig } from '../../src/platform/native/validateFirebaseConfig';

describe('assertNoDevelopmentCode', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pipit-bundle-'));
  afterAll(() => rmSync(outputDirectory, { recursive: true }));

  function checkBundle(source: string) {
    const bundlePath = path.join(outputDirectory, 'index.js');
    writeFileSync(`${bundlePath}.map`, JSON.stringify({ sources: [source] }));
    assertNoDevelopmentCode(bundlePath);
  }

  it.each([
    'dev/environments.ts',
    'test/support/resolver.js',
    'node_modules/react-native-web/dist/index.js',
  ])('rejects %s', modulePath => {
    expect(() => checkBundle(path.resolve(modulePath))).toThrow(modulePath);
  });

  it('resolves a source relative to the bundle', () => {
    const source = path.relative(outputDirectory, 'dev/environments.ts');

    expect(() => checkBundle(source)).toThrow(
      'development code: dev/environments.ts',
    );
  });

  it.each([
    'functions/src/devices/deviceSecret.ts',
    'node_modules/library/dev/index.js',
  ])('accepts %s', modulePath => {
    expect(() => checkBundle(path.resolve(modulePath))).not.toThrow();
  });
});

describe('validateFirebaseConfig', () => {
  it('names each missing value', () => {
    expect(() =>
      validateFirebaseConfig({ apiKey: ' ', projectId: 'pipit' }),
    ).toThrow('firebase.app.json has no value for apiKey, appId');
  });

  it('accepts a complete config', () => {
    expect(() =>
      validateFirebaseConfig({
        apiKey: 'key',
        projectId: 'pipit',
        appId: '1:2:web:3',
      }),
    ).not.toThrow();
  });
});
