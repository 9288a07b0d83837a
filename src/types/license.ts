export interface Library {
  name: string;
  /** An SPDX expression, such as `MIT`. */
  license: string;
  /** The licence text, as indexes into `LicenseData.paragraphs`. */
  paragraphIndexes: number[];
}

export interface LicenseData {
  libraries: Library[];
  /** Most libraries share all of their text but the copyright line. */
  paragraphs: string[];
}
