const LIGHT_PALETTE = {
  land: '#F1EFEC',
  grid: '#E5E2DE',
  park: '#CDEBCF',
  water: '#B3D8F7',
  school: '#F8EDCF',
  commercial: '#F6E6E4',
  building: '#E2D9D2',
  street: '#FFFFFF',
  avenue: '#FFFFFF',
  casing: '#DFDBD7',
  labels: {
    halo: '#FFFFFF',
    street: '#77738A',
    civic: '#6F6A85',
    park: '#35794C',
    school: '#8F6F2A',
  },
};

export type MapPalette = typeof LIGHT_PALETTE;

const DARK_PALETTE: MapPalette = {
  land: '#1E2130',
  grid: '#292D3F',
  park: '#1D3733',
  water: '#1B3154',
  school: '#33302F',
  commercial: '#2B2638',
  building: '#393A50',
  street: '#33374B',
  avenue: '#474B64',
  casing: '#1E2130',
  labels: {
    halo: '#1E2130',
    street: '#9A9DB5',
    civic: '#ABA5BF',
    park: '#7DBFA0',
    school: '#C9B68A',
  },
};

export const MAP_PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };
