import type { Coordinate } from '@pipit/domain/types/common';
import type { ComponentType } from 'react';
import type { VoicePlayer, VoiceRecorder } from './audio';
import type { MapAdapter } from './map';
import type { PushGateway } from './push';

export type Unsubscribe = () => void;

/** The scanner fills its parent. It is mounted only with the camera permission granted. */
export interface QrScannerProps {
  isActive: boolean;
  /** May be called repeatedly with the same value. */
  onScan: (value: string) => void;
  /** Called when the phone has no camera or the camera fails. */
  onError: (error: Error) => void;
}

/** The picker is a modal dialog that is open while it is mounted. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface PickedPhoto {
  mimeType: string;
  contentBase64: string;
}

export interface PhotoPicker {
  /** Resolves to a downscaled photo, or to null when the user cancels. */
  pickPhoto(): Promise<PickedPhoto | null>;
}

export type PermissionName = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface Connectivity {
  /** Calls listener with the current state and then with each change. */
  onChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface Dialer {
  /** Rejects when the device cannot place calls. */
  dialNumber(phoneE164: string): Promise<void>;
}

export interface ShareSheet {
  shareText(text: string): Promise<void>;
}

export interface Place extends Coordinate {
  name: string;
  /** The second line of a search result: "Oregon, United States". */
  description: string;
}

export interface PlaceSearch {
  /** The data's credit, shown under the results. */
  attribution: string;
  searchPlaces(query: string): Promise<Place[]>;
}

/** The device features that an entry point hands to the app. */
export interface PlatformAdapters {
  map: MapAdapter;
  QrScanner: ComponentType<QrScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  photoPicker: PhotoPicker;
  voiceRecorder: VoiceRecorder;
  voicePlayer: VoicePlayer;
  permissions: Permissions;
  connectivity: Connectivity;
  dialer: Dialer;
  shareSheet: ShareSheet;
  pushGateway: PushGateway;
  placeSearch: PlaceSearch;
}
