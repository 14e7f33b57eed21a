import { parseNickname } from './nickname';

test.each(['  City Bike ', 'City\tBike\n', 'City\u00a0 Bike'])(
  'normalises the white space of %j',
  (input) => {
    expect(parseNickname(input)).toEqual({ ok: true, nickname: 'City Bike' });
  },
);

test.each(['通勤', 'دراجتي', 'Самокат', '<b>007</b>'])('keeps %j unchanged', (nickname) => {
  expect(parseNickname(nickname)).toEqual({ ok: true, nickname });
});

test.each(['', '   ', '\u200b'])('rejects %j as empty', (input) => {
  expect(parseNickname(input)).toEqual({ ok: false, error: 'empty' });
});

describe.each(['a', 'e\u0301', '🛴', '🇩🇪', '👍🏽', '👨‍👩‍👧'])('with the character %s', (character) => {
  test('accepts a length of 30', () => {
    expect(parseNickname(character.repeat(30)).ok).toBe(true);
  });

  test('rejects a length of 31', () => {
    expect(parseNickname(character.repeat(31))).toEqual({ ok: false, error: 'tooLong' });
  });
});
