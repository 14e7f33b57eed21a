import type { Translations } from '../en';

export const rideTuning: Translations['rideTuning'] = {
  title: 'Fahrverhalten',
  throttleLevel: 'Gasannahme',
  brakeLevel: 'Bremsverhalten',
  levels: { soft: 'Weich', gentle: 'Sanft', balanced: 'Mittel', lively: 'Direkt', sharp: 'Scharf' },
  indicatorSound: 'Blinkerton',
  indicatorSoundHint: 'Piept beim Blinken',
  zeroStart: 'Zero-Start',
  zeroStartHint: 'Anfahren ohne Anschieben',
  notRead: {
    title: 'Warten auf den Roller',
    message: 'Seine Einstellungen erscheinen hier, sobald er verbunden ist.',
  },
  unsupported: {
    title: 'Nichts einzustellen',
    message: 'Dieser Roller bietet das nicht an. Suche in den Einstellungen nach neuer Firmware.',
  },
  safety: {
    title: 'Bevor du Zero-Start nutzt',
    introduction: 'Lies zuerst die Sicherheitshinweise in der Anleitung. Das Wichtigste:',
    throttle: 'Der Roller fährt los, sobald du das Gas berührst.',
    handlebar: 'Halte den Lenker vor dem Start mit beiden Händen fest.',
    pushing: 'Schalte den Roller aus, bevor du ihn schiebst oder trägst.',
    acknowledgement: 'Ich habe die Sicherheitshinweise gelesen',
    confirm: 'Zero-Start einschalten',
  },
};
