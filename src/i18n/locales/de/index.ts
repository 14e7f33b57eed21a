import type { Translations } from '../en';
import { codeEntry } from './codeEntry';
import { common } from './common';
import { connection } from './connection';
import { dashboard } from './dashboard';
import { myScooters } from './myScooters';
import { scan } from './scan';

export const de: Translations = {
  codeEntry,
  common,
  connection,
  dashboard,
  myScooters,
  scan,
};
