import type { Translations } from '../en';
import { about } from './about';
import { changeCode } from './changeCode';
import { codeEntry } from './codeEntry';
import { common } from './common';
import { connection } from './connection';
import { dashboard } from './dashboard';
import { display } from './display';
import { firmware } from './firmware';
import { myScooters } from './myScooters';
import { privacy } from './privacy';
import { recovery } from './recovery';
import { rides } from './rides';
import { rideTuning } from './rideTuning';
import { scan } from './scan';
import { settings } from './settings';

export const de: Translations = {
  about,
  changeCode,
  codeEntry,
  common,
  connection,
  dashboard,
  display,
  firmware,
  myScooters,
  recovery,
  privacy,
  rides,
  rideTuning,
  scan,
  settings,
};
