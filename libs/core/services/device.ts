export type Language = 'en' | 'hi';

export interface Device {
  /** Returns the current IANA time zone, such as `America/New_York`. */
  getTimeZone(): string;
  /** Returns the supported language that ranks highest in the system settings. */
  getLanguage(): Language;
  /** Returns the ISO 3166-1 alpha-2 code of the system region. */
  getCountryCode(): string;
  uses24HourClock(): boolean;
  /** Returns a random version 4 UUID. */
  createUuid(): string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
}
