import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { logFailure } from './logFailure';

const PAGE_SIZE = 100;

/**
 * Calls processDocument for every result of query, one page at a time and
 * concurrently within a page. A failure is logged and stops no other document.
 * shouldStop is called after each page.
 */
export async function forEachDocument<Data>(
  query: Query<Data>,
  processDocument: (snapshot: QueryDocumentSnapshot<Data>) => Promise<unknown>,
  shouldStop: () => boolean = () => false,
): Promise<void> {
  let pageQuery = query.limit(PAGE_SIZE);
  while (true) {
    const { docs } = await pageQuery.get();
    await Promise.all(
      docs.map(snapshot =>
        processDocument(snapshot).catch(error =>
          logFailure('Processing a document failed', error, {
            path: snapshot.ref.path,
          }),
        ),
      ),
    );
    if (docs.length < PAGE_SIZE || shouldStop()) {
      return;
    }
    pageQuery = pageQuery.startAfter(docs.at(-1));
  }
}
