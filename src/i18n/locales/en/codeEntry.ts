export const codeEntry = {
  title: 'Enter your code',
  fieldLabel: 'Scooter code',
  factoryHint: (factoryCode: string): string => `New scooters use the factory code ${factoryCode}.`,
  reasons: {
    savedCodeRejected: 'The saved code no longer works. It may have been changed on another phone.',
    codeChangeInterrupted: 'Your code change was interrupted. Try the new code first.',
  },
  remember: 'Remember on this phone',
  wrongCode: (remainingCount: number): string =>
    `Wrong code. ${remainingCount} ${remainingCount === 1 ? 'attempt' : 'attempts'} left.`,
  lockoutTitle: 'Too many wrong codes',
  lockoutMessage: 'You can try again shortly.',
  forgotCode: 'Forgot your code?',
  otherPhoneTitle: 'Use a phone that remembers it',
  otherPhoneMessage: 'Open Voltdeck on that phone. Settings can show the saved code.',
  serviceTitle: 'Ask the maker’s service',
  serviceMessage: 'They can reset the code. Have your proof of purchase ready.',
};
