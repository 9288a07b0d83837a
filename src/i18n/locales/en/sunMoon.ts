export const sunMoon = {};
