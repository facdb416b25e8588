import type { Language } from './device';

/** The picker is visible while it is mounted. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  /** `YYYY-MM-DD`, inclusive. */
  minimumDate?: string;
  /** `YYYY-MM-DD`, inclusive. */
  maximumDate?: string;
  language: Language;
  isDark: boolean;
  /** Receives the format of `value`. */
  onChange(value: string): void;
  onDismiss(): void;
}

/**
 * An `inline` picker calls `onChange` on every edit and needs a container with a confirm button.
 * A `dialog` picker calls either `onChange` or `onDismiss`, once, and must then be unmounted.
 */
export type DatePickerPresentation = 'inline' | 'dialog';
