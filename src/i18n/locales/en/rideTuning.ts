export const rideTuning = {
  title: 'Ride Tuning',
  throttleLevel: 'Throttle response',
  brakeLevel: 'Brake response',
  levels: {
    soft: 'Soft',
    gentle: 'Gentle',
    balanced: 'Balanced',
    lively: 'Lively',
    sharp: 'Sharp',
  },
  indicatorSound: 'Indicator sound',
  indicatorSoundHint: 'Beeps while you signal',
  zeroStart: 'Zero-start',
  zeroStartHint: 'Pull away without pushing off',
  notRead: {
    title: 'Waiting for your scooter',
    message: 'Throttle, brake and the other ride settings appear here once it is connected.',
  },
  unsupported: {
    title: 'Nothing to tune',
    message: 'This scooter does not support ride tuning. Check Settings for a firmware update.',
  },
  safety: {
    title: 'Before you use zero-start',
    introduction: 'Read the safety notes in your scooter’s manual first. The key points:',
    throttle: 'The scooter pulls away as soon as you touch the throttle.',
    handlebar: 'Hold the handlebar with both hands before you start.',
    pushing: 'Switch the scooter off before you push or carry it.',
    acknowledgement: 'I have read the safety notes',
    confirm: 'Switch zero-start on',
  },
};
