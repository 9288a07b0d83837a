/** The gradient stops, top to bottom, and the ridge colours of each sky. */
export const skyPalettes = {
  day: {
    stops: [
      { offset: 0, color: '#16272C' },
      { offset: 0.4, color: '#27444A' },
      { offset: 0.7, color: '#6F8670' },
      { offset: 0.88, color: '#C2BE8A' },
    ],
    farRidge: '#55704F',
    middleRidge: '#374B32',
  },
  twilight: {
    stops: [
      { offset: 0, color: '#141C22' },
      { offset: 0.34, color: '#26343A' },
      { offset: 0.62, color: '#6B5A41' },
      { offset: 0.86, color: '#D4913D' },
    ],
    farRidge: '#5A5436',
    middleRidge: '#363B27',
  },
  night: {
    stops: [
      { offset: 0, color: '#0B0F16' },
      { offset: 0.45, color: '#131C2A' },
      { offset: 0.85, color: '#2C3D4E' },
    ],
    farRidge: '#2E3E3E',
    middleRidge: '#26322B',
  },
} as const;
