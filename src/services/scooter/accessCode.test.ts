import { isValidAccessCode, validateCodeChange } from './accessCode';

const VALID_CHANGE = { currentCode: '111111', newCode: '012345', repeatedCode: '012345' };

test.each(['', '12345', '1234567', '12345a', '123456\n'])('rejects the code %j', (code) => {
  expect(isValidAccessCode(code)).toBe(false);
});

test('accepts a change to a code with a leading zero', () => {
  expect(validateCodeChange(VALID_CHANGE)).toEqual({});
});

test.each([
  [{ currentCode: '11' }, { currentCode: 'invalidFormat' }],
  [{ newCode: '01', repeatedCode: '01' }, { newCode: 'invalidFormat' }],
  [{ newCode: '111111', repeatedCode: '111111' }, { newCode: 'sameAsCurrent' }],
  [{ newCode: '888888', repeatedCode: '888888' }, { newCode: 'factoryCode' }],
  [{ repeatedCode: '012346' }, { repeatedCode: 'mismatch' }],
])('reports %j as %j', (overrides, expectedErrors) => {
  expect(validateCodeChange({ ...VALID_CHANGE, ...overrides })).toEqual(expectedErrors);
});
