import { use } from 'react';

import { LocaleContext } from '../contexts/LocaleContext';
import type { Translations } from '../i18n/locales/en';

export function useTranslations(): Translations {
  return use(LocaleContext).translations;
}
