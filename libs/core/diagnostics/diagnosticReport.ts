import { Platform } from 'react-native';

import type { ApiSchemas } from '../../api/types';
import { APP_VERSION } from '../appVersion';

const MAX_NAME_LENGTH = 100;
const MAX_STACK_LENGTH = 8000;
const STACK_FRAME_PATTERN = /^\s+at /;

/**
 * Describes `error` by its class and stack frames. The message is left out, because it can quote
 * coordinates, a birth date or text that the user typed.
 */
export function createDiagnosticReport(
  error: unknown,
  isFatal: boolean,
): ApiSchemas['DiagnosticReport'] {
  const {
    name,
    message,
    stack = '',
  } = error instanceof Error ? error : { name: 'NonError', message: '' };
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  return {
    name: name.slice(0, MAX_NAME_LENGTH),
    stack: frames.join('\n').slice(0, MAX_STACK_LENGTH),
    isFatal,
    appVersion: APP_VERSION,
    platform: Platform.OS,
    osVersion: String(Platform.Version),
  };
}
