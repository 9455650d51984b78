import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SEED_DOCUMENTS } from './seedDocuments';

/** Each role is relative to the watch `mia`. From `unrelated` on, a role's name is also its uid. */
export const ROLES = [
  'signedOut',
  'primaryByPassword',
  'unrelated',
  'deleted',
  'claimant',
  'invited',
  'removed',
  'co',
  'primary',
] as const;
export type Role = (typeof ROLES)[number];
export type Client = ReturnType<typeof createClient>;

function createClient(environment: RulesTestEnvironment, role: Role) {
  switch (role) {
    case 'signedOut':
      return environment.unauthenticatedContext().firestore();
    case 'primaryByPassword':
      return environment
        .authenticatedContext('primary', {
          firebase: { sign_in_provider: 'password' },
        })
        .firestore();
    default:
      return environment.authenticatedContext(role).firestore();
  }
}

/** Call once at the top of a test file: loads the rules and SEED_DOCUMENTS into a new emulator project. */
export function setUpRules() {
  let environment: RulesTestEnvironment;
  const clients: Partial<Record<Role, Client>> = {};

  function getClient(role: Role) {
    clients[role] ??= createClient(environment, role);
    return clients[role];
  }

  /** Writes documents, keyed by path, as the server. */
  function storeDocuments(documents: Record<string, object>) {
    return environment.withSecurityRulesDisabled(async context => {
      const server = context.firestore();
      const batch = server.batch();
      for (const [path, data] of Object.entries(documents)) {
        batch.set(server.doc(path), data);
      }
      await batch.commit();
    });
  }

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync('firestore.rules', 'utf8') },
    });
    await storeDocuments(SEED_DOCUMENTS);
  });
  afterAll(() => environment.cleanup());

  return { getClient, storeDocuments };
}
