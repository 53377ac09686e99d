const LIME = '#94C23C';
const PALE_LIME = '#DFFFA0';
const NAVY = '#1A2151';
const MIDNIGHT = '#0D112B';
const WHITE = '#FFFFFF';

export const light = {
  surface: {
    page: '#F8F9FC',
    card: WHITE,
    inset: '#F2F2F7',
    track: '#E5E5EA',
    accent: PALE_LIME,
    correct: '#E8F8EC',
    wrong: '#FFF0F0',
    info: '#E5F1FF',
    caution: '#FFFBEA',
  },
  /** Any ink can be read on any surface. */
  ink: {
    heading: NAVY,
    body: '#1C1F2A',
    secondary: '#48484A',
    muted: '#636368',
    accent: '#4A6B12',
    correct: '#17702F',
    wrong: '#C0261C',
    info: '#005BC2',
    caution: '#92400E',
  },
  /** A solid fill, and the one ink that goes on it. */
  solid: {
    lime: { fill: LIME, ink: MIDNIGHT },
    primary: { fill: NAVY, ink: WHITE },
    correct: { fill: '#17702F', ink: WHITE },
    wrong: { fill: '#C0261C', ink: WHITE },
    idleTab: { fill: '#20243C', ink: '#A9AECB' },
    figure: { fill: WHITE, ink: NAVY },
  },
  mark: { control: '#84848A', graph: '#5F8A1A' },
  tabBar: MIDNIGHT,
  scrim: 'rgba(13, 17, 43, 0.6)',
};

export type Colours = typeof light;
export type Ink = keyof Colours['ink'];
export type Surface = keyof Colours['surface'];
/** A meaning that has both an ink and a tinted surface. */
export type Tone = Ink & Surface;

export const dark: Colours = {
  surface: {
    page: MIDNIGHT,
    card: '#161B3D',
    inset: '#252C5C',
    track: '#2D3672',
    accent: '#2B3A1C',
    correct: '#12332A',
    wrong: '#3D1A2A',
    info: '#14305C',
    caution: '#3A2C14',
  },
  ink: {
    heading: WHITE,
    body: '#F2F2F7',
    secondary: '#D0D3E6',
    muted: '#A9AECB',
    accent: '#B2EA47',
    correct: '#4CD964',
    wrong: '#FF8A80',
    info: '#5AC8FA',
    caution: '#FFCC00',
  },
  solid: {
    ...light.solid,
    primary: { fill: PALE_LIME, ink: NAVY },
    correct: { fill: '#4CD964', ink: MIDNIGHT },
    wrong: { fill: '#FF8A80', ink: MIDNIGHT },
    idleTab: { fill: '#363D69', ink: '#A9AECB' },
  },
  mark: { control: '#7880B0', graph: LIME },
  tabBar: '#252C5C',
  scrim: 'rgba(3, 5, 18, 0.72)',
};
