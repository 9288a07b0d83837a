export const FIRST_UNIX_SECONDS = Date.parse('2027-10-09T04:00Z') / 1000;

/** Returns a response with samples at 04:00, 05:00 and 06:00 UTC. */
export function buildResponse(hourlyOverrides = {}) {
  return {
    timezone: 'Europe/Berlin',
    elevation: 412,
    hourly: {
      time: [0, 3600, 7200].map(offset => FIRST_UNIX_SECONDS + offset),
      temperature_2m: [7.4, 8.1, 9],
      precipitation: [0, 0.3, 1.2],
      wind_speed_10m: [11.2, 12, 13],
      wind_direction_10m: [250, 260, 270],
      wind_gusts_10m: [20, 25, 30],
      pressure_msl: [1016.3, 1016, 1015.5],
      cloud_cover: [40, 80, 100],
      weather_code: [2, 51, 61],
      ...hourlyOverrides,
    },
  };
}
