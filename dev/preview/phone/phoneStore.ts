import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../../src/platform/adapters';
import {
  SETTINGS_STORAGE_KEY,
  type PhoneSettings,
  type PhoneState,
} from './phoneState';

const DEFAULT_SETTINGS: PhoneSettings = {
  camera: 'granted',
  microphone: 'granted',
  notifications: 'granted',
  isAirplaneModeOn: false,
  canPlaceCalls: true,
  hasCamera: true,
  showsBanners: true,
  showsPanelTab: true,
};

const listeners = new Set<() => void>();
let state: PhoneState = {
  settings: {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(SETTINGS_STORAGE_KEY) ?? '{}'),
  },
  notifications: [],
  banner: null,
  permissionPrompt: null,
  scanQrCode: null,
  dialedNumbers: [],
  sharedTexts: [],
  settingsOpenCount: 0,
};

function subscribeToPhone(listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function getPhoneState(): PhoneState {
  return state;
}

export function usePhoneState(): PhoneState {
  return useSyncExternalStore(subscribeToPhone, getPhoneState);
}

export function updatePhoneState(changes: Partial<PhoneState>): void {
  state = { ...state, ...changes };
  listeners.forEach(listener => listener());
}

export function updatePhoneSettings(changes: Partial<PhoneSettings>): void {
  const settings = { ...state.settings, ...changes };
  localStorage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
  updatePhoneState({ settings });
  // AppState then emits `active`, as it does on return from a phone's Settings app.
  document.dispatchEvent(new Event('visibilitychange'));
}

export function subscribeToAirplaneMode(
  listener: (isAirplaneModeOn: boolean) => void,
): Unsubscribe {
  let { isAirplaneModeOn } = state.settings;
  return subscribeToPhone(() => {
    if (state.settings.isAirplaneModeOn !== isAirplaneModeOn) {
      isAirplaneModeOn = state.settings.isAirplaneModeOn;
      listener(isAirplaneModeOn);
    }
  });
}
