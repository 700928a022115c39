const marks = { urgentMark: '#E5484D', watchMark: '#F0A020', steadyMark: '#2FB463' };

const light = {
  page: '#F2F6F4',
  card: '#FFFFFF',
  ink: '#112926',
  muted: '#53655F',
  divider: '#DCE5E1',
  outline: '#748781',
  brand: '#175C50',
  onBrand: '#FFFFFF',
  brandTint: '#E3F0EC',
  headerFrom: '#1F6B5D',
  headerTo: '#134D43',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#E3F0EC',
  onHeaderTint: '#FFFFFF2E',
  tabBar: '#175C50',
  tabIdle: '#C2DDD6',
  urgent: '#B42318',
  urgentFill: '#FDE8E6',
  watch: '#8A4B00',
  watchFill: '#FEF1D6',
  steady: '#17663A',
  steadyFill: '#DFF5E6',
  scrim: '#0C171599',
  ...marks,
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  page: '#0C1715',
  card: '#15231F',
  ink: '#E3EDE9',
  muted: '#9DB0A9',
  divider: '#2A3B36',
  outline: '#6C817A',
  brand: '#66C0A8',
  onBrand: '#0C1715',
  brandTint: '#1A352E',
  headerFrom: '#12302A',
  headerTo: '#12302A',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#C2DDD6',
  onHeaderTint: '#FFFFFF2E',
  tabBar: '#12302A',
  tabIdle: '#A9C6BE',
  urgent: '#FF9C92',
  urgentFill: '#3E1A17',
  watch: '#F7C266',
  watchFill: '#392A0E',
  steady: '#7FDBA0',
  steadyFill: '#14331F',
  scrim: '#000000B3',
  ...marks,
};

export const palettes = { light, dark };
export type Scheme = keyof typeof palettes;
