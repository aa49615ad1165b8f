import {addColorStyles} from './colorStyles';

const NAVY = '#10375C';
const AMBER = '#F2A154';
const WHITE = '#FFFFFF';

const brandColors = {
  header: NAVY,
  onHeader: WHITE,
  onHeaderSecondary: '#C3D2E2',
  accent: AMBER,
  onAccent: NAVY,
  switchThumb: WHITE,
  transparent: 'transparent',
};

export const lightTheme = addColorStyles({
  isDark: false,
  colors: {
    ...brandColors,
    primary: NAVY,
    onPrimary: WHITE,
    background: '#F7F9FC',
    card: WHITE,
    pressed: '#EEF2F7',
    text: NAVY,
    textSecondary: '#64748B',
    hairline: '#E5E7EB',
    outline: '#8795A9',
    track: '#E6EBF2',
    info: '#1D4ED8',
    success: '#166534',
    warning: '#92400E',
    danger: '#B91C1C',
    onDanger: WHITE,
    scrim: 'rgba(15, 23, 42, 0.55)',
  },
  tones: {
    neutral: {text: '#475569', tint: '#EEF2F7'},
    info: {text: '#1D4ED8', tint: '#E4EEFD'},
    success: {text: '#166534', tint: '#DFF5E6'},
    warning: {text: '#92400E', tint: '#FDEEDB'},
    danger: {text: '#B91C1C', tint: '#FDE7E7'},
  },
  chartColors: [NAVY, '#D9771C', '#2F7FC1', '#1F8A70', '#B5446E', '#64748B'],
  shadows: {
    card: '0 2px 8px rgba(16, 55, 92, 0.05)',
    floating: '0 8px 24px rgba(15, 23, 42, 0.24)',
  },
});

export const darkTheme = addColorStyles({
  isDark: true,
  colors: {
    ...brandColors,
    primary: AMBER,
    onPrimary: NAVY,
    background: '#0F172A',
    card: '#1E293B',
    pressed: '#273449',
    text: '#F8FAFC',
    textSecondary: '#94A3B8',
    hairline: '#334155',
    outline: '#66768D',
    track: '#334155',
    info: '#93C5FD',
    success: '#86EFAC',
    warning: '#FCC989',
    danger: '#FCA5A5',
    onDanger: '#450A0A',
    scrim: 'rgba(2, 6, 23, 0.7)',
  },
  tones: {
    neutral: {text: '#CBD5E1', tint: '#334155'},
    info: {text: '#93C5FD', tint: '#1E3A5F'},
    success: {text: '#86EFAC', tint: '#17402F'},
    warning: {text: '#FCC989', tint: '#47331C'},
    danger: {text: '#FCA5A5', tint: '#4C2229'},
  },
  chartColors: [AMBER, '#7DB8F0', '#5FD0B0', '#F08FB4', '#B9A5F5', '#94A3B8'],
  shadows: {
    card: '0 2px 8px rgba(0, 0, 0, 0.2)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.5)',
  },
});
