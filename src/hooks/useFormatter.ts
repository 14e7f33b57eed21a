import { use } from 'react';

import { LocaleContext } from '../contexts/LocaleContext';
import type { Formatter } from '../i18n/locale';

export function useFormatter(): Formatter {
  return use(LocaleContext).formatter;
}
