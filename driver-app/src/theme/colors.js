export const colors = {
  background: '#f6f4ef',
  surface: '#ffffff',
  surfaceMuted: '#ebe8e0',
  border: '#e7e4db',
  divider: '#f0ede7',
  inputBorder: '#787e8c',
  text: '#1a1c20',
  textSecondary: '#5b606c',

  accent: '#ff7a1a',
  accentPressed: '#e5650a',
  accentText: '#a84a06',
  accentTint: '#fff1e4',
  accentSoft: '#ffdcbf',
  accentDisabled: '#e9dccb',
  textDisabled: '#6f5c45',
  highlight: '#ffc93c',

  success: '#065f46',
  successTint: '#e6f5ef',
  warning: '#7a5108',
  warningTint: '#fdf3df',
  danger: '#a5312c',
  dangerPressed: '#872622',
  dangerTint: '#fdecea',
  infoTint: '#eaf0f8',

  surfaceInverse: '#1a1c20',
  surfaceInverseRaised: '#2b2f38',
  borderOnInverse: '#4a4f5a',
  textOnInverse: '#ffffff',
  textOnInverseSecondary: '#c7cad1',
  textOnInverseDisabled: '#a9adb6',
  textOnInverseHighlight: '#ffe1a8',

  scrim: 'rgba(11, 12, 15, 0.6)',
  transparent: 'transparent',
};

export const gradients = {
  inverse: [colors.surfaceInverse, colors.surfaceInverse, '#3a2a10', '#5a320c'],
  edgeShadow: ['rgba(11, 12, 15, 0)', 'rgba(11, 12, 15, 0.07)'],
  progress: [colors.accent, colors.highlight],
};

/** Pairs of `colors` keys. Each pair has a contrast ratio of at least 4.5. */
export const tones = {
  neutral: { foreground: 'text', background: 'background' },
  accent: { foreground: 'accentText', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
  info: { foreground: 'text', background: 'infoTint' },
  highlight: { foreground: 'text', background: 'highlight' },
};
