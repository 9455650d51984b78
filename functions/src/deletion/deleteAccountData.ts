import type { Dependencies } from '../runtime/dependencies';
import { getCollection } from '../runtime/references';

/** Deletes the subcollections of a deleted User document, and the Auth user. */
export async function deleteAccountData(
  { firestore, auth }: Dependencies,
  userId: string,
): Promise<void> {
  const userRef = getCollection(firestore, 'users').doc(userId);
  for (const collection of await userRef.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if ((error as { code?: string }).code !== 'auth/user-not-found') {
      throw error;
    }
  }
}
