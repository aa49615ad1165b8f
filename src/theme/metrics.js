export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radii = {sm: 8, control: 12, card: 14, header: 18, round: 999};

export const sizes = {
  border: 1,
  indicator: 2,
  dot: 10,
  bar: 8,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  avatarSmall: 28,
  avatar: 40,
  avatarLarge: 56,
  chip: 34,
  touchTarget: 44,
  control: 48,
  row: 56,
  thumbnail: 76,
  multilineInput: 96,
  field: 140,
  sideMenu: 304,
  dialog: 400,
  content: 720,
};

export const opacities = {pressed: 0.7, disabled: 0.45};
