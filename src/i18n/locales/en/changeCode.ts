export const changeCode = {
  title: 'Change Code',
  introduction: 'Choose six digits that only you know. Other phones will need the new code too.',
  fields: { currentCode: 'Current code', newCode: 'New code', repeatedCode: 'Repeat new code' },
  errors: {
    invalidFormat: 'Enter all six digits.',
    sameAsCurrent: 'Choose a code that differs from the current one.',
    factoryCode: 'That is the factory code. Choose another.',
    mismatch: 'This does not match the new code.',
  },
  submit: 'Save new code',
  success: 'Code changed.',
  unconfirmed: {
    title: 'Checking which code applies',
    message: 'The scooter did not answer. Keep both codes in mind until it has reconnected.',
  },
};
