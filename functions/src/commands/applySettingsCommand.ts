import { MAX_EMERGENCY_CONTACTS } from '@pipit/domain/limits';
import type {
  SettingsCommandRequest,
  SettingsCommandType,
} from '@pipit/domain/types/command';
import type { AuditEventType, Guardianship } from '@pipit/domain/types/family';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../family/auditLog';
import {
  getGuardianshipRef,
  getParentWatchRef,
  getWatchCollection,
  type WatchRef,
} from '../runtime/references';
import type { CommandRef } from './commandState';
import { settingsCommandSchema } from './settingsSchema';

const SETTING_POLICIES: Record<
  SettingsCommandType,
  { isPrimaryOnly: boolean; auditEventType?: AuditEventType }
> = {
  set_interval: { isPrimaryOnly: false },
  set_school_mode: {
    isPrimaryOnly: false,
    auditEventType: 'school_mode_changed',
  },
  set_contacts: { isPrimaryOnly: true, auditEventType: 'contacts_changed' },
  set_allowed_callers: {
    isPrimaryOnly: true,
    auditEventType: 'allowed_callers_changed',
  },
};

function canChangeSetting(
  { state, role }: Pick<Guardianship, 'state' | 'role'>,
  type: SettingsCommandType,
): boolean {
  return (
    state === 'active' &&
    (role === 'primary' || !SETTING_POLICIES[type].isPrimaryOnly)
  );
}

function replaceEmergencyContacts(
  transaction: Transaction,
  watchRef: WatchRef,
  phonesE164: string[],
): void {
  for (let order = 1; order <= MAX_EMERGENCY_CONTACTS; order++) {
    const contactRef = getWatchCollection(watchRef, 'emergencyContacts').doc(
      String(order),
    );
    const phoneE164 = phonesE164.at(order - 1);
    if (phoneE164) {
      transaction.set(contactRef, { phoneE164, order });
    } else {
      transaction.delete(contactRef);
    }
  }
}

function storeSetting(
  transaction: Transaction,
  watchRef: WatchRef,
  { type, payload }: SettingsCommandRequest,
): void {
  switch (type) {
    case 'set_interval':
      transaction.update(watchRef, payload);
      break;
    case 'set_school_mode':
      transaction.update(watchRef, { schoolMode: payload });
      break;
    case 'set_allowed_callers':
      transaction.update(watchRef, { allowedCallers: payload });
      break;
    case 'set_contacts':
      replaceEmergencyContacts(transaction, watchRef, payload.phonesE164);
      break;
  }
}

/**
 * Stores the command's value whatever its state, so that an offline watch loses
 * no setting. An invalid, unauthorized or superseded command becomes `failed`.
 */
export async function applySettingsCommand(
  transaction: Transaction,
  commandRef: CommandRef,
): Promise<void> {
  const watchRef = getParentWatchRef(commandRef);
  const command = (await transaction.get(commandRef)).data();
  if (!command || command.isApplied || command.state === 'failed') {
    return;
  }
  const { ownerId, createdAt } = command;
  const actor = (
    await transaction.get(getGuardianshipRef(watchRef, ownerId))
  ).data();
  const watch = (await transaction.get(watchRef)).data();
  const request = settingsCommandSchema.safeParse(command).data;
  const newestRequestedAt =
    request && watch?.settingsRequestedAt?.[request.type];
  const isSuperseded = newestRequestedAt && newestRequestedAt > createdAt;
  if (
    !request ||
    !actor ||
    !canChangeSetting(actor, request.type) ||
    watch?.bindingState !== 'bound' ||
    isSuperseded
  ) {
    transaction.update(commandRef, { state: 'failed' });
    return;
  }

  storeSetting(transaction, watchRef, request);
  transaction.update(watchRef, {
    [`settingsRequestedAt.${request.type}`]: createdAt,
    pendingSettings: FieldValue.arrayUnion(request.type),
  });
  transaction.update(commandRef, { isApplied: true });
  const { auditEventType } = SETTING_POLICIES[request.type];
  if (auditEventType) {
    recordAuditEvent(transaction, watchRef, {
      type: auditEventType,
      actor,
      createdAt: createdAt.toMillis(),
    });
  }
}
