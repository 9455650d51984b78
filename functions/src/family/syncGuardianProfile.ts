import type { User } from '@pipit/domain/types/user';
import type { Dependencies } from '../runtime/dependencies';
import { getCollection } from '../runtime/references';

type Profile = Partial<Pick<User, 'displayName' | 'phoneE164'>>;

/** Copies a changed displayName or phoneE164 to the user's active guardianships. */
export async function syncGuardianProfile(
  { firestore }: Dependencies,
  userId: string,
  before: Profile | undefined,
  after: Profile | undefined,
): Promise<void> {
  if (
    before?.displayName === after?.displayName &&
    before?.phoneE164 === after?.phoneE164
  ) {
    return;
  }
  await firestore.runTransaction(async transaction => {
    // Trigger events are unordered, so the values come from the current document.
    const [userSnapshot, guardianships] = await Promise.all([
      transaction.get(getCollection(firestore, 'users').doc(userId)),
      transaction.get(
        getCollection(firestore, 'guardianships')
          .where('userId', '==', userId)
          .where('state', '==', 'active'),
      ),
    ]);
    const user = userSnapshot.data();
    if (!user) {
      return;
    }
    for (const { ref } of guardianships.docs) {
      transaction.update(ref, {
        displayName: user.displayName,
        phoneE164: user.phoneE164,
      });
    }
  });
}
