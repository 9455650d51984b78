import { getUserId } from '../../functions/src/account/userId';

export const PRIMARY_GUARDIAN = {
  userId: getUserId('sam@example.com'),
  email: 'sam@example.com',
  displayName: 'Sam',
  phoneE164: '+15415550117',
  relationship: 'Mom',
  description: 'Mom, primary',
};

export type SeedGuardian = typeof PRIMARY_GUARDIAN;

export const CO_GUARDIAN: SeedGuardian = {
  userId: getUserId('alex@example.com'),
  email: 'alex@example.com',
  displayName: 'Alex',
  phoneE164: '+15415550163',
  relationship: 'Dad',
  description: 'Dad, co-guardian',
};

export const GUARDIANS = [PRIMARY_GUARDIAN, CO_GUARDIAN];
