import type { Translations } from '../en';

export const changeCode: Translations['changeCode'] = {
  title: 'Code ändern',
  introduction: 'Wähle sechs Ziffern, die nur du kennst. Sie gelten auch für andere Handys.',
  fields: {
    currentCode: 'Aktueller Code',
    newCode: 'Neuer Code',
    repeatedCode: 'Neuen Code wiederholen',
  },
  errors: {
    invalidFormat: 'Gib alle sechs Ziffern ein.',
    sameAsCurrent: 'Wähle einen anderen als den aktuellen Code.',
    factoryCode: 'Das ist der Werkscode. Wähle einen anderen.',
    mismatch: 'Das stimmt nicht mit dem neuen Code überein.',
  },
  submit: 'Neuen Code speichern',
  success: 'Code geändert.',
  unconfirmed: {
    title: 'Gültiger Code wird geprüft',
    message:
      'Der Roller hat nicht geantwortet. Merke dir beide Codes, bis er wieder verbunden ist.',
  },
};
