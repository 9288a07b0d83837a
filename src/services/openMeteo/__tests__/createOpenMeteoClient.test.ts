/**
 * @jest-environment node
 */
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buildLocation } from '../../../../test/builders';
import { createOpenMeteoClient } from '../createOpenMeteoClient';
import { buildResponse } from './buildResponse';

const VALID_BODY = JSON.stringify(buildResponse());

/** Sends one request to a loopback server that answers with `sendResponse`. */
async function fetchFromServer(
  sendResponse: (response: ServerResponse) => void,
  apiKey?: string,
) {
  let requestPath = '';
  const server = createServer((request, response) => {
    requestPath = request.url!;
    sendResponse(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const location = buildLocation({ lat: 52.5, lon: 13.40841 });

  const result = await createOpenMeteoClient({ baseUrl, apiKey }).fetchForecast(
    location,
    2,
  );

  server.closeAllConnections();
  server.close();
  return { result, url: new URL(requestPath, baseUrl) };
}

function sendValidBody(response: ServerResponse) {
  response.end(VALID_BODY);
}

test('requests /v1/forecast', async () => {
  const { url } = await fetchFromServer(sendValidBody);

  expect(url.pathname).toBe('/v1/forecast');
});

test('sends only the documented parameters, with coordinates rounded to 2 decimals', async () => {
  const { url } = await fetchFromServer(sendValidBody);

  expect(Object.fromEntries(url.searchParams)).toEqual({
    latitude: '52.5',
    longitude: '13.41',
    hourly:
      'temperature_2m,precipitation,wind_speed_10m,wind_direction_10m,wind_gusts_10m,pressure_msl,cloud_cover,weather_code',
    wind_speed_unit: 'kmh',
    timezone: 'auto',
    timeformat: 'unixtime',
    past_days: '1',
    forecast_days: '2',
  });
});

test('sends a configured API key', async () => {
  const { url } = await fetchFromServer(sendValidBody, 'test-key');

  expect(url.searchParams.get('apikey')).toBe('test-key');
});

test('returns the parsed forecast', async () => {
  const { result } = await fetchFromServer(sendValidBody);

  expect(result).toMatchObject({ timeZone: 'Europe/Berlin', elevationM: 412 });
});

test.each([400, 429, 503])('reports status %i as "refused"', async status => {
  const { result } = await fetchFromServer(response =>
    response.writeHead(status).end('{"error":true}'),
  );

  expect(result).toEqual({ error: 'refused' });
});

test('reports a truncated body as "invalid"', async () => {
  const { result } = await fetchFromServer(response =>
    response.end(VALID_BODY.slice(0, 120)),
  );

  expect(result).toEqual({ error: 'invalid' });
});

test('reports a dropped connection as "offline"', async () => {
  const { result } = await fetchFromServer(response => response.destroy());

  expect(result).toEqual({ error: 'offline' });
});

test('reports a server that never responds as "timeout"', async () => {
  const { result } = await fetchFromServer(() => {});

  expect(result).toEqual({ error: 'timeout' });
});
