import type { Translations } from '../en';
import { common } from './common';

export const de: Translations = {
  common,
};
