import type { Translations } from '../en';

export const recovery: Translations['recovery'] = {
  title: 'Etwas ist schiefgelaufen',
  message:
    'Voltdeck konnte diese Ansicht nicht zeigen. Dein Roller und deine Daten sind unverändert.',
  reload: 'App neu laden',
};
