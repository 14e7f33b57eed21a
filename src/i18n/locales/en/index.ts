import { codeEntry } from './codeEntry';
import { common } from './common';
import { connection } from './connection';
import { dashboard } from './dashboard';
import { myScooters } from './myScooters';
import { scan } from './scan';

export const en = {
  codeEntry,
  common,
  connection,
  dashboard,
  myScooters,
  scan,
};

export type Translations = typeof en;
