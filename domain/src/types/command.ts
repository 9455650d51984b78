import type { EpochMs } from './common';
import type { AllowedCallers, LocationIntervalMin, SchoolMode } from './watch';

export type ActionCommandType = 'locate' | 'listen' | 'ring';

export type SettingsCommandRequest =
  | {
      type: 'set_interval';
      payload: { locationIntervalMin: LocationIntervalMin };
    }
  | { type: 'set_contacts'; payload: { phonesE164: string[] } }
  | { type: 'set_school_mode'; payload: SchoolMode }
  | { type: 'set_allowed_callers'; payload: AllowedCallers };

export type SettingsCommandType = SettingsCommandRequest['type'];

export type CommandRequest =
  | { type: ActionCommandType; payload: Record<string, never> }
  | SettingsCommandRequest;

export type CommandState = 'queued' | 'sent' | 'acked' | 'failed' | 'timeout';

/** watches/{watchId}/commands/{id} */
export type Command<Time = EpochMs> = CommandRequest & {
  ownerId: string;
  state: CommandState;
  createdAt: Time;
  ackedAt?: Time | null;
  /** Server-written: the value of this settings command has been stored. */
  isApplied?: boolean;
};
