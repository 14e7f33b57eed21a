export const MAX_NICKNAME_LENGTH = 30;

/** Bounds the stored size, because one character can consist of any number of code points. */
const MAX_NICKNAME_CODE_UNITS = 500;

/**
 * Matches one character as a reader sees it: a flag, or a base code point with its combining
 * marks, emoji modifiers and joined code points. Hermes has no `Intl.Segmenter`.
 */
const GRAPHEME_PATTERN =
  /\p{Regional_Indicator}{2}|.(?:\p{Mark}|\p{Emoji_Modifier}|[\u{e0020}-\u{e007f}]|\u200d.)*/gu;
const VISIBLE_CHARACTER_PATTERN = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export type NicknameError = 'empty' | 'tooLong';
export type NicknameResult = { ok: true; nickname: string } | { ok: false; error: NicknameError };

export function parseNickname(input: string): NicknameResult {
  const nickname = input.replace(/[\s\p{Control}]+/gu, ' ').trim();
  if (!VISIBLE_CHARACTER_PATTERN.test(nickname)) return { ok: false, error: 'empty' };

  const isTooLong =
    nickname.length > MAX_NICKNAME_CODE_UNITS ||
    (nickname.match(GRAPHEME_PATTERN) ?? []).length > MAX_NICKNAME_LENGTH;
  return isTooLong ? { ok: false, error: 'tooLong' } : { ok: true, nickname };
}
