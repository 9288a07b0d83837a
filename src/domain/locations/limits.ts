export const MAX_LOCATION_COUNT = 20;
