export const settings = {
  premium: {
    active: 'Active',
    until: '{{plan}} · until {{date}}',
    manage: 'Manage',
    upgrade: 'Upgrade',
  },
  on: 'On',
  off: 'Off',
  windSpeed: 'Wind speed',
  legalNight: {
    title: 'Legal night',
    offset: 'after sunset and before sunrise',
    decrease: 'Fewer minutes',
    increase: 'More minutes',
    tonight: 'Tonight',
    tooShort: 'Night too short for this setting',
    noSunTime: 'No times in polar day or night',
    note: 'Roe, red and fallow deer score 0 in legal night. Rules differ by region, so check yours.',
  },
  about: 'About',
};
