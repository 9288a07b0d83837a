import axios, {
  AxiosError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import type { FakeDevice } from './createFakeDevice';
import {
  generateForecastResponse,
  type ForecastParams,
} from './generateForecastResponse';
import { SLOW_RESPONSE_MS, waitForDelay } from './waitForDelay';

function buildResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  body: unknown,
): AxiosResponse {
  return {
    config,
    status,
    statusText: '',
    headers: {},
    data: JSON.stringify(body),
  };
}

/** Replaces the network below the real client, so each response passes through the real parser. */
export function createFakeWeatherAdapter(device: FakeDevice): AxiosAdapter {
  return async config => {
    const { weatherMode, weatherOverrides, weatherRequestCount } =
      device.getState();
    device.updateState({ weatherRequestCount: weatherRequestCount + 1 });
    switch (weatherMode) {
      case 'live':
        return axios.getAdapter('xhr')(config);
      case 'offline':
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
      case 'timeout':
        await waitForDelay(config.timeout ?? 0);
        throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
      case 'errorStatus':
        throw new AxiosError(
          'Request failed with status code 429',
          AxiosError.ERR_BAD_REQUEST,
          config,
          null,
          buildResponse(config, 429, {
            error: true,
            reason: 'Too many requests',
          }),
        );
      case 'slow':
        await waitForDelay(SLOW_RESPONSE_MS);
        break;
      case 'generated':
        break;
    }
    const params = config.params as ForecastParams;
    return buildResponse(
      config,
      200,
      generateForecastResponse(params, device.getNow(), weatherOverrides),
    );
  };
}
