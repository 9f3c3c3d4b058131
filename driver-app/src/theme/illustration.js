/** The top two stops of each sky are dark enough for white text. */
export const skyPalettes = {
  dawn: {
    sky: ['#1d2450', '#6a4478', '#ffb067'],
    farHills: '#8c5468',
    nearHills: '#43304f',
    starOpacity: 0.25,
  },
  day: {
    sky: ['#124a8c', '#2670b8', '#bfe3f2'],
    farHills: '#c9825a',
    nearHills: '#4f7a45',
    starOpacity: 0,
  },
  dusk: {
    sky: ['#241436', '#7a2f4e', '#ff7a4d'],
    farHills: '#8a3448',
    nearHills: '#46203f',
    starOpacity: 0.35,
  },
  night: {
    sky: ['#0b0d1f', '#1b1e42', '#3d3768'],
    farHills: '#1d1f4a',
    nearHills: '#101233',
    starOpacity: 0.7,
  },
};

export const truckColors = {
  chassis: '#0b0c0f',
  window: '#241436',
  exhaust: '#a9adb6',
  headlight: '#fff3c4',
  beam: '#ffe1a8',
  rim: '#c7cad1',
  hub: '#5b606c',
};
