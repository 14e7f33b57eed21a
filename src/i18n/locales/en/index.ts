import { about } from './about';
import { changeCode } from './changeCode';
import { codeEntry } from './codeEntry';
import { common } from './common';
import { connection } from './connection';
import { dashboard } from './dashboard';
import { display } from './display';
import { myScooters } from './myScooters';
import { privacy } from './privacy';
import { rideTuning } from './rideTuning';
import { scan } from './scan';
import { settings } from './settings';

export const en = {
  about,
  changeCode,
  codeEntry,
  common,
  connection,
  dashboard,
  display,
  myScooters,
  privacy,
  rideTuning,
  scan,
  settings,
};

export type Translations = typeof en;
