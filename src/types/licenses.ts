export interface LicensedPackage {
  name: string;
  version: string;
  /** An SPDX expression. */
  license: string;
  /** Empty if the package states none. */
  copyright: string;
  /** An index into `LicenseData.texts`. */
  textIndex: number;
}

export interface LicenseData {
  packages: LicensedPackage[];
  texts: string[];
}
