import { findAllowedRoles } from './support/findAllowedRoles';
import { setUpRules, type Role } from './support/rulesEnvironment';

const rules = setUpRules();

const NOBODY: Role[] = [];
const CO: Role[] = ['co'];
const PRIMARY: Role[] = ['primary'];
const CLAIMANT: Role[] = ['claimant'];
const GUARDIANS: Role[] = ['co', 'primary'];

// Every operation is tried as every role. `list` reads the document's whole collection;
// `create` adds a copy of the document that names the caller as its owner.
describe.each`
  path                                 | get                          | list         | create       | update     | delete
  ${'users/co'}                        | ${CO}                        | ${NOBODY}    | ${NOBODY}    | ${CO}      | ${NOBODY}
  ${'users/primary'}                   | ${PRIMARY}                   | ${NOBODY}    | ${NOBODY}    | ${PRIMARY} | ${NOBODY}
  ${'users/co/pushTokens/1'}           | ${CO}                        | ${CO}        | ${CO}        | ${CO}      | ${CO}
  ${'users/co/pushMessages/1'}         | ${CO}                        | ${CO}        | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'guardianships/mia_co'}            | ${GUARDIANS}                 | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'guardianships/mia_invited'}       | ${['invited', ...GUARDIANS]} | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'guardianships/mia_removed'}       | ${['removed', ...GUARDIANS]} | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'accessRequests/mia_unrelated'}    | ${['unrelated', 'primary']}  | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/claim'}                   | ${CLAIMANT}                  | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/claim/commands/1'}        | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/mia'}                     | ${GUARDIANS}                 | ${NOBODY}    | ${NOBODY}    | ${PRIMARY} | ${NOBODY}
  ${'watches/mia/fixBuckets/1'}        | ${GUARDIANS}                 | ${GUARDIANS} | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/alerts/1'}            | ${GUARDIANS}                 | ${GUARDIANS} | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/sosTests/1'}          | ${GUARDIANS}                 | ${GUARDIANS} | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/emergencyContacts/1'} | ${GUARDIANS}                 | ${GUARDIANS} | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/auditEvents/1'}       | ${GUARDIANS}                 | ${GUARDIANS} | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/geofences/byCo'}      | ${GUARDIANS}                 | ${GUARDIANS} | ${GUARDIANS} | ${CO}      | ${CO}
  ${'watches/mia/messages/byCo'}       | ${GUARDIANS}                 | ${GUARDIANS} | ${GUARDIANS} | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/commands/byCo'}       | ${GUARDIANS}                 | ${GUARDIANS} | ${GUARDIANS} | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/media/voiceByCo'}     | ${GUARDIANS}                 | ${GUARDIANS} | ${GUARDIANS} | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/media/photo'}         | ${GUARDIANS}                 | ${GUARDIANS} | ${PRIMARY}   | ${NOBODY}  | ${PRIMARY}
  ${'watches/mia/notifications/1'}     | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'watches/mia/deliveries/1'}        | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'devices/1'}                       | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'verificationCodes/1'}             | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'rateLimits/1'}                    | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'transactionReceipts/1'}           | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'voiceClipTokens/1'}               | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
  ${'pendingTasks/1'}                  | ${NOBODY}                    | ${NOBODY}    | ${NOBODY}    | ${NOBODY}  | ${NOBODY}
`('$path', ({ path, ...rolesByOperation }) => {
  it.each(Object.entries(rolesByOperation))(
    'allows %s to exactly %j',
    async (operation, expectedRoles) => {
      const allowedRoles = await findAllowedRoles(rules, operation, path);

      expect(allowedRoles).toEqual(expectedRoles);
    },
  );
});
