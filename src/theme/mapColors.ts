export const mapColors = {
  water: '#15252C',
  shallowWater: '#1A2F36',
  coastline: '#587264',
  land: '#323E2A',
  builtUpArea: '#444C35',
  countryBorder: '#8D8A68',
} as const;
