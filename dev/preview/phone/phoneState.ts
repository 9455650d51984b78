import type { WithId } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/platform/adapters';

export const SETTINGS_STORAGE_KEY = 'preview:phoneSettings';

/** The settings of the previewed phone, which persist across reloads. */
export interface PhoneSettings extends Record<
  PermissionName,
  PermissionStatus
> {
  isAirplaneModeOn: boolean;
  canPlaceCalls: boolean;
  hasCamera: boolean;
  showsBanners: boolean;
  showsPanelTab: boolean;
}

export interface Banner {
  title: string;
  body: string;
  onOpen?: () => void;
}

export interface PhoneState {
  settings: PhoneSettings;
  notifications: (WithId<PushMessage> & Required<Banner>)[];
  banner: Banner | null;
  permissionPrompt: {
    name: PermissionName;
    onAnswer: (status: PermissionStatus) => void;
  } | null;
  /** Set while the app shows an active QR scanner. */
  scanQrCode: ((value: string) => void) | null;
  dialedNumbers: string[];
  sharedTexts: string[];
  settingsOpenCount: number;
}

declare global {
  interface Window {
    /** The interface through which browser tests operate the phone. */
    previewPhone: {
      getState(): PhoneState;
      updateSettings(changes: Partial<PhoneSettings>): void;
      signIn(customToken: string): Promise<void>;
      /** Unmounts the app and removes its listeners from the emulator. */
      stopApp(): Promise<void>;
    };
  }
}
