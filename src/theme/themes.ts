export type Tone =
  'primary' | 'info' | 'success' | 'warning' | 'danger' | 'neutral';

const sharedColors = {
  primaryFill: '#C72F73',
  dangerFill: '#C81E1E',
  /** Text and icons on a fill or a gradient. */
  onFill: '#FFFFFF',
  onFillTint: 'rgba(255, 255, 255, 0.18)',
  online: '#1DB584',
  offline: '#8E88A3',
  focus: '#5B7FE5',
  cameraBackdrop: '#171321',
  geofence: '#19A474',
  geofenceFill: 'rgba(25, 164, 116, 0.14)',
  accuracy: '#5B7FE5',
  accuracyFill: 'rgba(91, 127, 229, 0.16)',
  inactiveFill: 'rgba(142, 136, 163, 0.18)',
  sos: '#DC3B3B',
  sosFill: 'rgba(200, 30, 30, 0.14)',
  trackPlayed: '#4A6FE0',
};

const lightColors = {
  ...sharedColors,
  surface: '#FFFFFF',
  /** Controls that float above a map, a backdrop or an inset. */
  raised: '#FFFFFF',
  raisedBorder: '#FFFFFF',
  selectedSegment: '#FFFFFF',
  inset: '#F6F4F9',
  border: '#EAE6F0',
  controlTrack: '#D6D1E2',
  scrim: 'rgba(23, 19, 33, 0.5)',
  text: '#221B33',
  textSecondary: '#655F78',
  primary: '#BA2768',
  primaryTint: '#FDEBF2',
  info: '#3F63D2',
  infoTint: '#E9EFFE',
  success: '#0B7A56',
  successTint: '#DFF5EB',
  warning: '#935700',
  warningTint: '#FFF2D4',
  danger: '#C81E1E',
  dangerTint: '#FDE8E6',
  neutral: '#655F78',
  neutralTint: '#F6F4F9',
  trackAhead: '#B4C4F5',
};

const darkColors: typeof lightColors = {
  ...sharedColors,
  surface: '#221E30',
  raised: '#2E2940',
  raisedBorder: '#453E60',
  selectedSegment: '#453E60',
  inset: '#2E2940',
  border: '#383250',
  controlTrack: '#4D4668',
  scrim: 'rgba(6, 4, 12, 0.66)',
  text: '#F4F1FA',
  textSecondary: '#ABA5BF',
  primary: '#FF8FB8',
  primaryTint: '#42223A',
  info: '#9DB6FF',
  infoTint: '#272F52',
  success: '#62D9AC',
  successTint: '#1B3A35',
  warning: '#FFCB66',
  warningTint: '#40331C',
  danger: '#FF8A80',
  dangerTint: '#472227',
  neutral: '#ABA5BF',
  neutralTint: '#2E2940',
  trackAhead: '#5A648F',
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
  gradients: Record<'backdrop' | 'primary' | 'danger', string[]>;
  shadows: Record<'card' | 'floating' | 'primary' | 'panel', string>;
}

const sharedGradients = {
  primary: ['#D13A72', '#B92A7E'],
  danger: ['#D72323', '#B21717'],
};

export const lightTheme: Theme = {
  colorScheme: 'light',
  colors: lightColors,
  gradients: {
    ...sharedGradients,
    backdrop: ['#FFFBFC', '#FFF1F5', '#EAF2FF'],
  },
  shadows: {
    card: '0 4px 18px rgba(110, 40, 90, 0.08)',
    floating: '0 2px 8px rgba(34, 27, 51, 0.16)',
    primary: '0 6px 16px rgba(199, 47, 115, 0.28)',
    panel: '0 -4px 20px rgba(34, 27, 51, 0.1)',
  },
};

export const darkTheme: Theme = {
  colorScheme: 'dark',
  colors: darkColors,
  gradients: {
    ...sharedGradients,
    backdrop: ['#171321', '#1B1424', '#121829'],
  },
  shadows: {
    card: '0 4px 18px rgba(0, 0, 0, 0.28)',
    floating: '0 2px 8px rgba(0, 0, 0, 0.4)',
    primary: '0 6px 16px rgba(199, 47, 115, 0.24)',
    panel: '0 -4px 20px rgba(0, 0, 0, 0.36)',
  },
};
