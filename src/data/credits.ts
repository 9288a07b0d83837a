import { OPEN_METEO_URL } from './urls';

export const LICENSE_URLS = {
  ccBy: 'https://creativecommons.org/licenses/by/4.0/',
  cc0: 'https://creativecommons.org/publicdomain/zero/1.0/',
  odbl: 'https://opendatacommons.org/licenses/odbl/1-0/',
  publicDomain: 'https://www.naturalearthdata.com/about/terms-of-use/',
  ofl: 'https://openfontlicense.org/',
  apache: 'https://www.apache.org/licenses/LICENSE-2.0',
} as const;

/** The third-party data, fonts and icons in the app. Each `id` is a key of the `about.sources` texts. */
export const CREDIT_GROUPS = [
  {
    id: 'weather',
    credits: [{ id: 'openMeteo', license: 'ccBy', url: OPEN_METEO_URL }],
  },
  {
    id: 'activity',
    credits: [
      {
        id: 'jura',
        license: 'ccBy',
        url: 'https://doi.org/10.57750/yfm2-5f45',
      },
      {
        id: 'antwerp',
        license: 'cc0',
        url: 'https://ipt.inbo.be/resource?r=muntjac_antwerp',
      },
      {
        id: 'boeblingen',
        license: 'ccBy',
        url: 'https://github.com/rob-weiss/wildl-id',
      },
    ],
  },
  {
    id: 'map',
    credits: [
      { id: 'geoNames', license: 'ccBy', url: 'https://www.geonames.org/' },
      {
        id: 'naturalEarth',
        license: 'publicDomain',
        url: 'https://www.naturalearthdata.com/',
      },
      {
        id: 'timeZones',
        license: 'odbl',
        url: 'https://github.com/evansiroky/timezone-boundary-builder',
      },
    ],
  },
  {
    id: 'design',
    credits: [
      { id: 'barlow', license: 'ofl', url: 'https://github.com/jpt/barlow' },
      {
        id: 'icons',
        license: 'apache',
        url: 'https://pictogrammers.com/library/mdi/',
      },
    ],
  },
] as const;

export type Credit = (typeof CREDIT_GROUPS)[number]['credits'][number];
