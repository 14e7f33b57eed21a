// Writes the licences of the packages that ship in the app.
//
// With --check, it compares instead of writing. It then takes the bundled packages from the
// existing file rather than from an export, which makes it fast: a new or updated dependency still
// changes the result.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';
import { createTemporaryDirectory, runExpo } from './runExpo';
import type { LicenseData } from '../src/types/licenses';

const OUTPUT_PATH = 'src/generated/licenses.json';
const LICENSE_FILE_PATTERN = /^licen[cs]e/i;
const NATIVE_MODULE_FILE_PATTERN = /^expo-module\.config\.json$|\.podspec$/;
const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /^[ \t]*Copyright (?:\(c\)|©|\d).*$/gim;

interface LockedPackage {
  version: string;
  license?: string;
  dev?: boolean;
  optional?: boolean;
}

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

const lockedPackages = Object.entries(
  readJson<{ packages: Record<string, LockedPackage> }>('package-lock.json').packages,
)
  .filter(([directory]) => directory.startsWith('node_modules/') && existsSync(directory))
  .map(([directory, lockedPackage]) => ({
    ...lockedPackage,
    directory,
    name: directory.replace(/.*node_modules\//, ''),
    fileNames: readdirSync(directory).sort(),
  }));

type InstalledPackage = (typeof lockedPackages)[number];

function getPackageId({ name, version }: { name: string; version: string }): string {
  return `${name}@${version}`;
}

function findBundledPackageIds(): Set<string> {
  const outputDirectory = createTemporaryDirectory();
  runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);
  const directories = new Set(
    readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap(
        (fileName) => readJson<{ sources: string[] }>(path.join(outputDirectory, fileName)).sources,
      )
      .map((source) => source.replaceAll('\\', '/').match(PACKAGE_DIRECTORY_PATTERN)?.[0]),
  );
  return new Set(
    lockedPackages.filter(({ directory }) => directories.has(directory)).map(getPackageId),
  );
}

/** Such a package can ship without having a module in the JavaScript bundle. */
function isDirectOrNative({
  name,
  directory,
  dev,
  optional,
  fileNames,
}: InstalledPackage): boolean {
  const isDirect = name in dependencies && directory === `node_modules/${name}`;
  const isNative = fileNames.some((fileName) => NATIVE_MODULE_FILE_PATTERN.test(fileName));
  return isDirect || (isNative && !dev && !optional);
}

/** Separates the copyright lines, so that packages can share one copy of the remaining text. */
function readLicense({ directory, fileNames }: InstalledPackage): {
  copyright: string;
  text: string;
} {
  const content = fileNames
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n\n');
  const paragraphs = content
    .replace(COPYRIGHT_LINE_PATTERN, '')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
  return {
    copyright: (content.match(COPYRIGHT_LINE_PATTERN) ?? []).map((line) => line.trim()).join('\n'),
    text: paragraphs.filter(Boolean).join('\n\n'),
  };
}

function createLicenseData(bundledPackageIds: Set<string>): LicenseData {
  const packagesById = new Map(
    lockedPackages
      .filter((entry) => bundledPackageIds.has(getPackageId(entry)) || isDirectOrNative(entry))
      .map((entry) => [getPackageId(entry), { ...entry, ...readLicense(entry) }]),
  );
  const entries = [...packagesById.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  );
  const texts = [...new Set(entries.map(({ text }) => text).filter(Boolean))];

  const packages = entries.map(({ name, version, license, copyright, text }) => {
    // A package without a licence file gets the text of another package with the same licence.
    const licenseText =
      text || entries.find((other) => other.license === license && other.text)?.text;
    if (!license || !licenseText) {
      throw new Error(`Missing license field or license text in ${name}@${version}`);
    }
    return { name, version, license, copyright, textIndex: texts.indexOf(licenseText) };
  });
  return { packages, texts };
}

if (process.argv.includes('--check')) {
  const actual = readJson<LicenseData>(OUTPUT_PATH);
  const expected = createLicenseData(new Set(actual.packages.map(getPackageId)));
  if (JSON.stringify(actual) !== JSON.stringify(expected)) {
    console.error(`${OUTPUT_PATH} does not match package-lock.json: run npm run generate:licenses`);
    process.exitCode = 1;
  }
} else {
  const licenseData = createLicenseData(findBundledPackageIds());
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenseData, null, 2)}\n`);
}
