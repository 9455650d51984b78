import { formatPhoneNumber } from '@pipit/domain/input/phoneNumber';
import type {
  Connectivity,
  Dialer,
  Permissions,
  PermissionStatus,
  ShareSheet,
} from '../../../src/platform/adapters';
import {
  getPhoneState,
  subscribeToAirplaneMode,
  updatePhoneSettings,
  updatePhoneState,
} from '../phone/phoneStore';

export const permissions: Permissions = {
  getStatus: async name => getPhoneState().settings[name],
  async requestPermission(name) {
    if (getPhoneState().settings[name] === 'undetermined') {
      const status = await new Promise<PermissionStatus>(onAnswer =>
        updatePhoneState({ permissionPrompt: { name, onAnswer } }),
      );
      updatePhoneState({ permissionPrompt: null });
      updatePhoneSettings({ [name]: status });
    }
    return getPhoneState().settings[name];
  },
  async openSettings() {
    updatePhoneState({
      settingsOpenCount: getPhoneState().settingsOpenCount + 1,
      banner: {
        title: 'Settings',
        body: 'This phone’s permissions are in the preview panel.',
      },
    });
  },
};

export const connectivity: Connectivity = {
  onChange(listener) {
    listener(!getPhoneState().settings.isAirplaneModeOn);
    return subscribeToAirplaneMode(isAirplaneModeOn =>
      listener(!isAirplaneModeOn),
    );
  },
};

export const dialer: Dialer = {
  async dialNumber(phoneE164) {
    const { settings, dialedNumbers } = getPhoneState();
    if (!settings.canPlaceCalls) {
      throw new Error(`Cannot dial ${phoneE164}: canPlaceCalls is false`);
    }
    updatePhoneState({
      dialedNumbers: [...dialedNumbers, phoneE164],
      banner: {
        title: 'Phone',
        body: `Dialing ${formatPhoneNumber(phoneE164)}`,
      },
    });
  },
};

export const shareSheet: ShareSheet = {
  async shareText(text) {
    updatePhoneState({
      sharedTexts: [...getPhoneState().sharedTexts, text],
      banner: { title: 'Shared', body: text },
    });
  },
};
