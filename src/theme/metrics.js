export const spacing = {xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32};

export const radius = {badge: 8, control: 12, card: 16, sheet: 24, pill: 999};

export const sizes = {
  touchTarget: 44,
  input: 48,
  button: 50,
  dialogWidth: 480,
  sidebarWidth: 228,
  detailPaneWidth: 400,
  contentWidth: 720,
  narrowLayoutWidth: 360,
  wideLayoutWidth: 900,
};
