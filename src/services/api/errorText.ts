// At six bytes per JSON escape, this stays below the server's limit of 32 KiB.
const MAX_ERROR_TEXT_LENGTH = 4000;
const MAX_MESSAGE_LENGTH = 1000;

const IDENTIFIER_PATTERNS = [
  // UUID
  /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/,
  // MAC address, also as it is escaped in a URL or a secure-store key
  /[0-9a-f]{2}(?:(?:_003a|%3a|[:_-])[0-9a-f]{2}){5,}/,
  // Either of them without separators, or hex-encoded
  /[0-9a-f]{12,}/,
  // Advertised name
  /VD-\w+-[0-9a-f]{4}/,
  // URL or absolute path. A directory name may contain one space ("Application Support").
  /(?:\b[a-z]+:\/|(?<!\w))\/[^\s'"`)]+(?: [^\s'"`)/]+\/[^\s'"`)]*)*/,
];
const ACCESS_CODE_PATTERN = /(?<!\d)\d{6}(?!\d)/;
const STACK_FRAME_PATTERN = /^\s*at (?:(\S+) \()?.*:(\d+:\d+)\)?$/;

function createNicknamePattern(nickname: string): RegExp {
  return new RegExp(`(?<![a-z0-9])${nickname.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}(?![a-z0-9])`);
}

function redactText(text: string, nicknames: readonly string[]): string {
  const nicknamePatterns = [...nicknames]
    .sort((first, second) => second.length - first.length)
    .map(createNicknamePattern);
  // One pass, because an earlier replacement could split the match of a later pattern.
  const source = [...IDENTIFIER_PATTERNS, ...nicknamePatterns, ACCESS_CODE_PATTERN]
    .map((pattern) => pattern.source)
    .join('|');
  return text.replace(new RegExp(source, 'gi'), '[redacted]');
}

/**
 * Reduces each frame to its function name and position. The position is not redacted: a Hermes
 * bytecode offset often has six digits, and a source map needs it.
 */
function formatStackFrames(error: Error, nicknames: readonly string[]): string[] {
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  return lines.flatMap((line) => {
    const [, functionName = 'anonymous', position] = STACK_FRAME_PATTERN.exec(line) ?? [];
    return position ? [`at ${redactText(functionName, nicknames)} (${position})`] : [];
  });
}

/** Describes a thrown value without device IDs, scooter names, access codes or paths. */
export function createErrorText(error: unknown, nicknames: readonly string[]): string {
  // The fields of a thrown object could hold anything, so only its type is reported.
  const thrownValue = typeof error === 'string' ? error : typeof error;
  const message =
    error instanceof Error ? `${error.name}: ${error.message}` : `Thrown value: ${thrownValue}`;
  const frames = error instanceof Error ? formatStackFrames(error, nicknames) : [];
  return [redactText(message, nicknames).slice(0, MAX_MESSAGE_LENGTH), ...frames]
    .join('\n')
    .slice(0, MAX_ERROR_TEXT_LENGTH);
}
