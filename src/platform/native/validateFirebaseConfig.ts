const REQUIRED_KEYS = ['apiKey', 'projectId', 'appId'] as const;

/** Throws unless config, the content of firebase.app.json, names a Firebase project. */
export function validateFirebaseConfig(
  config: Partial<Record<string, string>>,
): void {
  const missingKeys = REQUIRED_KEYS.filter(key => !config[key]?.trim());
  if (missingKeys.length > 0) {
    throw new Error(
      `firebase.app.json has no value for ${missingKeys.join(', ')}; see docs/deployment.md`,
    );
  }
}
