/** A row of Meeus' tables. `D`, `M`, `Mp` (M′) and `F` are his symbols for the arguments that the row multiplies. */
export interface PeriodicTerm {
  /** Multiple of the moon's mean elongation. */
  D: number;
  /** Multiple of the sun's mean anomaly. */
  M: number;
  /** Multiple of the moon's mean anomaly. */
  Mp: number;
  /** Multiple of the moon's argument of latitude. */
  F: number;
  /** Coefficient of the sine, in 0.000001°. */
  sine: number;
}

interface PeriodicTermWithDistance extends PeriodicTerm {
  /** Coefficient of the cosine, in metres. */
  cosine: number;
}

/** The first 49 rows of table 47.A: each longitude term above 0.0005°. */
export const LONGITUDE_AND_DISTANCE_TERMS: readonly PeriodicTermWithDistance[] =
  [
    { D: 0, M: 0, Mp: 1, F: 0, sine: 6288774, cosine: -20905355 },
    { D: 2, M: 0, Mp: -1, F: 0, sine: 1274027, cosine: -3699111 },
    { D: 2, M: 0, Mp: 0, F: 0, sine: 658314, cosine: -2955968 },
    { D: 0, M: 0, Mp: 2, F: 0, sine: 213618, cosine: -569925 },
    { D: 0, M: 1, Mp: 0, F: 0, sine: -185116, cosine: 48888 },
    { D: 0, M: 0, Mp: 0, F: 2, sine: -114332, cosine: -3149 },
    { D: 2, M: 0, Mp: -2, F: 0, sine: 58793, cosine: 246158 },
    { D: 2, M: -1, Mp: -1, F: 0, sine: 57066, cosine: -152138 },
    { D: 2, M: 0, Mp: 1, F: 0, sine: 53322, cosine: -170733 },
    { D: 2, M: -1, Mp: 0, F: 0, sine: 45758, cosine: -204586 },
    { D: 0, M: 1, Mp: -1, F: 0, sine: -40923, cosine: -129620 },
    { D: 1, M: 0, Mp: 0, F: 0, sine: -34720, cosine: 108743 },
    { D: 0, M: 1, Mp: 1, F: 0, sine: -30383, cosine: 104755 },
    { D: 2, M: 0, Mp: 0, F: -2, sine: 15327, cosine: 10321 },
    { D: 0, M: 0, Mp: 1, F: 2, sine: -12528, cosine: 0 },
    { D: 0, M: 0, Mp: 1, F: -2, sine: 10980, cosine: 79661 },
    { D: 4, M: 0, Mp: -1, F: 0, sine: 10675, cosine: -34782 },
    { D: 0, M: 0, Mp: 3, F: 0, sine: 10034, cosine: -23210 },
    { D: 4, M: 0, Mp: -2, F: 0, sine: 8548, cosine: -21636 },
    { D: 2, M: 1, Mp: -1, F: 0, sine: -7888, cosine: 24208 },
    { D: 2, M: 1, Mp: 0, F: 0, sine: -6766, cosine: 30824 },
    { D: 1, M: 0, Mp: -1, F: 0, sine: -5163, cosine: -8379 },
    { D: 1, M: 1, Mp: 0, F: 0, sine: 4987, cosine: -16675 },
    { D: 2, M: -1, Mp: 1, F: 0, sine: 4036, cosine: -12831 },
    { D: 2, M: 0, Mp: 2, F: 0, sine: 3994, cosine: -10445 },
    { D: 4, M: 0, Mp: 0, F: 0, sine: 3861, cosine: -11650 },
    { D: 2, M: 0, Mp: -3, F: 0, sine: 3665, cosine: 14403 },
    { D: 0, M: 1, Mp: -2, F: 0, sine: -2689, cosine: -7003 },
    { D: 2, M: 0, Mp: -1, F: 2, sine: -2602, cosine: 0 },
    { D: 2, M: -1, Mp: -2, F: 0, sine: 2390, cosine: 10056 },
    { D: 1, M: 0, Mp: 1, F: 0, sine: -2348, cosine: 6322 },
    { D: 2, M: -2, Mp: 0, F: 0, sine: 2236, cosine: -9884 },
    { D: 0, M: 1, Mp: 2, F: 0, sine: -2120, cosine: 5751 },
    { D: 0, M: 2, Mp: 0, F: 0, sine: -2069, cosine: 0 },
    { D: 2, M: -2, Mp: -1, F: 0, sine: 2048, cosine: -4950 },
    { D: 2, M: 0, Mp: 1, F: -2, sine: -1773, cosine: 4130 },
    { D: 2, M: 0, Mp: 0, F: 2, sine: -1595, cosine: 0 },
    { D: 4, M: -1, Mp: -1, F: 0, sine: 1215, cosine: -3958 },
    { D: 0, M: 0, Mp: 2, F: 2, sine: -1110, cosine: 0 },
    { D: 3, M: 0, Mp: -1, F: 0, sine: -892, cosine: 3258 },
    { D: 2, M: 1, Mp: 1, F: 0, sine: -810, cosine: 2616 },
    { D: 4, M: -1, Mp: -2, F: 0, sine: 759, cosine: -1897 },
    { D: 0, M: 2, Mp: -1, F: 0, sine: -713, cosine: -2117 },
    { D: 2, M: 2, Mp: -1, F: 0, sine: -700, cosine: 2354 },
    { D: 2, M: 1, Mp: -2, F: 0, sine: 691, cosine: 0 },
    { D: 2, M: -1, Mp: 0, F: -2, sine: 596, cosine: 0 },
    { D: 4, M: 0, Mp: 1, F: 0, sine: 549, cosine: -1423 },
    { D: 0, M: 0, Mp: 4, F: 0, sine: 537, cosine: -1117 },
    { D: 4, M: -1, Mp: 0, F: 0, sine: 520, cosine: -1571 },
  ];

/** The first 34 rows of table 47.B: each term above 0.0005°. */
export const LATITUDE_TERMS: readonly PeriodicTerm[] = [
  { D: 0, M: 0, Mp: 0, F: 1, sine: 5128122 },
  { D: 0, M: 0, Mp: 1, F: 1, sine: 280602 },
  { D: 0, M: 0, Mp: 1, F: -1, sine: 277693 },
  { D: 2, M: 0, Mp: 0, F: -1, sine: 173237 },
  { D: 2, M: 0, Mp: -1, F: 1, sine: 55413 },
  { D: 2, M: 0, Mp: -1, F: -1, sine: 46271 },
  { D: 2, M: 0, Mp: 0, F: 1, sine: 32573 },
  { D: 0, M: 0, Mp: 2, F: 1, sine: 17198 },
  { D: 2, M: 0, Mp: 1, F: -1, sine: 9266 },
  { D: 0, M: 0, Mp: 2, F: -1, sine: 8822 },
  { D: 2, M: -1, Mp: 0, F: -1, sine: 8216 },
  { D: 2, M: 0, Mp: -2, F: -1, sine: 4324 },
  { D: 2, M: 0, Mp: 1, F: 1, sine: 4200 },
  { D: 2, M: 1, Mp: 0, F: -1, sine: -3359 },
  { D: 2, M: -1, Mp: -1, F: 1, sine: 2463 },
  { D: 2, M: -1, Mp: 0, F: 1, sine: 2211 },
  { D: 2, M: -1, Mp: -1, F: -1, sine: 2065 },
  { D: 0, M: 1, Mp: -1, F: -1, sine: -1870 },
  { D: 4, M: 0, Mp: -1, F: -1, sine: 1828 },
  { D: 0, M: 1, Mp: 0, F: 1, sine: -1794 },
  { D: 0, M: 0, Mp: 0, F: 3, sine: -1749 },
  { D: 0, M: 1, Mp: -1, F: 1, sine: -1565 },
  { D: 1, M: 0, Mp: 0, F: 1, sine: -1491 },
  { D: 0, M: 1, Mp: 1, F: 1, sine: -1475 },
  { D: 0, M: 1, Mp: 1, F: -1, sine: -1410 },
  { D: 0, M: 1, Mp: 0, F: -1, sine: -1344 },
  { D: 1, M: 0, Mp: 0, F: -1, sine: -1335 },
  { D: 0, M: 0, Mp: 3, F: 1, sine: 1107 },
  { D: 4, M: 0, Mp: 0, F: -1, sine: 1021 },
  { D: 4, M: 0, Mp: -1, F: 1, sine: 833 },
  { D: 0, M: 0, Mp: 1, F: -3, sine: 777 },
  { D: 4, M: 0, Mp: -2, F: 1, sine: 671 },
  { D: 2, M: 0, Mp: 0, F: -3, sine: 607 },
  { D: 2, M: 0, Mp: 2, F: -1, sine: 596 },
];
