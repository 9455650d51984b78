import type { Query } from 'firebase-admin/firestore';

const BATCH_SIZE = 200;

/** Deletes every result of query in batches, and rejects at the first failed batch. */
export async function deleteQueryResults<Data>(
  query: Query<Data>,
): Promise<void> {
  const pageQuery = query.select().limit(BATCH_SIZE);
  let page = await pageQuery.get();
  while (!page.empty) {
    const batch = query.firestore.batch();
    page.forEach(({ ref }) => batch.delete(ref));
    await batch.commit();
    page = await pageQuery.get();
  }
}
