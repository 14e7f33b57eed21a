import type { Translations } from './locales/en';
import type { ActionErrorCode } from '../services/scooter/actionResult';

type MessageKey = keyof Translations['connection']['actionErrors'];

const MESSAGE_KEYS: Partial<Record<ActionErrorCode, MessageKey>> = {
  MOVING: 'moving',
  TIMEOUT: 'noReply',
  INVALID_REPLY: 'noReply',
  DISCONNECTED: 'noReply',
  NOT_CONNECTED: 'notConnected',
  STALE_TELEMETRY: 'notConnected',
  UNSUPPORTED: 'unsupported',
  RANGE: 'outOfRange',
  UPDATE_IN_PROGRESS: 'updating',
  STORAGE_FAILED: 'storageFailed',
};

export function getActionErrorMessage(err: ActionErrorCode, translations: Translations): string {
  return translations.connection.actionErrors[MESSAGE_KEYS[err] ?? 'refused'];
}
