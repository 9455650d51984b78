import { assertFails } from '@firebase/rules-unit-testing';
import { filterAllowedRoles } from './support/findAllowedRoles';
import { setUpRules } from './support/rulesEnvironment';

const { getClient } = setUpRules();

it.each([
  ['watches', 'claimantId', 'claimant', ['claimant']],
  ['watches', 'claimantId', null, []],
  ['guardianships', 'userId', 'removed', ['removed']],
  ['guardianships', 'watchId', 'mia', ['co', 'primary']],
  ['accessRequests', 'requesterId', 'unrelated', ['unrelated']],
  ['accessRequests', 'watchId', 'mia', ['primary']],
])(
  'allows the query %s where %s == %s to exactly %j',
  async (collectionId, field, value, expectedRoles) => {
    const allowedRoles = await filterAllowedRoles(role =>
      getClient(role).collection(collectionId).where(field, '==', value).get(),
    );

    expect(allowedRoles).toEqual(expectedRoles);
  },
);

it.each(['fixBuckets', 'alerts', 'messages', 'pushMessages'])(
  'denies a collection-group query on %s',
  async collectionId => {
    await assertFails(getClient('primary').collectionGroup(collectionId).get());
  },
);
