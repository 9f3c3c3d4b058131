export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { field: 12, button: 14, card: 16, heroPanel: 20, sheet: 26, pill: 999 };

export const sizes = { control: 56, touchTarget: 48, border: 1.5 };

export const shadows = {
  accent: '0 5px 12px rgba(255, 122, 26, 0.28)',
  raised: '0 1px 4px rgba(26, 28, 32, 0.16)',
  card: '0 10px 22px rgba(26, 28, 32, 0.22)',
};
