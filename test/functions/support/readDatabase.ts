import type { Dependencies } from '../../../functions/src/runtime/dependencies';

interface QueryResult {
  document?: { name: string; fields: object };
}

export async function readDocument({ firestore }: Dependencies, path: string) {
  return (await firestore.doc(path).get()).data();
}

/** Returns the fields of every document of every collection as JSON text, keyed by path. */
export async function readDatabase({ auth }: Dependencies) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${auth.app.options.projectId}/databases/(default)/documents:runQuery`,
    {
      method: 'POST',
      headers: { Authorization: 'Bearer owner' },
      body: JSON.stringify({
        structuredQuery: { from: [{ allDescendants: true }] },
      }),
    },
  );
  if (!response.ok) {
    throw new Error(`runQuery returned ${response.status}`);
  }
  const documents: Record<string, string> = {};
  for (const { document } of (await response.json()) as QueryResult[]) {
    if (document) {
      const path = document.name.split('/documents/')[1];
      documents[path] = JSON.stringify(document.fields);
    }
  }
  return documents;
}

/** Returns the paths of the documents that hold text in their path, field names or values. */
export async function findPathsContaining(
  dependencies: Dependencies,
  text: string,
) {
  const documents = await readDatabase(dependencies);
  return Object.keys(documents).filter(path =>
    `${path} ${documents[path]}`.includes(text),
  );
}
