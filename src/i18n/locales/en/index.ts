import { common } from './common';

export const en = {
  common,
};

export type Translations = typeof en;
