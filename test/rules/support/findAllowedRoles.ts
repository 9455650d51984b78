import {
  ROLES,
  type Client,
  type Role,
  type setUpRules,
} from './rulesEnvironment';
import { SEED_DOCUMENTS } from './seedDocuments';

type Operation = (client: Client, path: string, role: Role) => Promise<unknown>;

const OWNER_FIELDS = [
  'ownerId',
  'senderUserId',
  'userId',
  'requesterId',
  'claimantId',
];

function copyForCaller(path: string, role: Role) {
  const userId = role === 'primaryByPassword' ? 'primary' : role;
  return Object.fromEntries(
    Object.entries(SEED_DOCUMENTS[path]).map(([field, value]) => [
      field,
      OWNER_FIELDS.includes(field) ? userId : value,
    ]),
  );
}

const OPERATIONS: Record<string, Operation> = {
  get: (client, path) => client.doc(path).get(),
  list: (client, path) => client.doc(path).parent.get(),
  create: (client, path, role) =>
    client.doc(path).parent.add(copyForCaller(path, role)),
  update: (client, path) => client.doc(path).update(SEED_DOCUMENTS[path]),
  delete: (client, path) => client.doc(path).delete(),
};

/** Resolves to false if the rules deny request, and rethrows any other error. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') {
      return false;
    }
    throw error;
  }
}

/** Sends a request as every role concurrently, and returns the roles that the rules allow. */
export async function filterAllowedRoles(
  sendRequest: (role: Role) => Promise<unknown>,
) {
  const results = await Promise.all(
    ROLES.map(role => isAllowed(sendRequest(role))),
  );
  return ROLES.filter((_, index) => results[index]);
}

/** Tries operation on a seed document as each role, and returns the roles that the rules allow. */
export async function findAllowedRoles(
  { getClient, storeDocuments }: ReturnType<typeof setUpRules>,
  operation: string,
  path: string,
) {
  const sendRequest = (role: Role) =>
    OPERATIONS[operation](getClient(role), path, role);
  if (operation !== 'update' && operation !== 'delete') {
    return filterAllowedRoles(sendRequest);
  }
  // Writes to one document run in sequence, so that each finds the seed document.
  const allowedRoles: Role[] = [];
  for (const role of ROLES) {
    if (await isAllowed(sendRequest(role))) {
      allowedRoles.push(role);
      await storeDocuments({ [path]: SEED_DOCUMENTS[path] });
    }
  }
  return allowedRoles;
}
