import { getLocalizedField } from '../../localization';
import type { Language } from '../services';

const HELPLINE_KINDS = ['emergency', 'crisis', 'abuse', 'children'] as const;

export interface Helpline {
  kind: (typeof HELPLINE_KINDS)[number];
  name: string;
  nameHi: string;
  /** As it is dialled inside the country, with its customary spacing. */
  number: string;
  /** The addresses of the pages on which the number was checked. */
  sources: string[];
}

export interface HelplineCountry {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  nameHi: string;
  helplines: Helpline[];
}

/** Sorted by the code points of the name in `language`, since `localeCompare` is slow on Hermes. */
export function listHelplineCountries(language: Language): HelplineCountry[] {
  const countries: HelplineCountry[] = require('../../../content/helplines.json');
  return [...countries].sort((a, b) =>
    getLocalizedField(a, 'name', language) <
    getLocalizedField(b, 'name', language)
      ? -1
      : 1,
  );
}

/** Returns the kinds that have a helpline, the most urgent first. */
export function groupHelplines(
  helplines: Helpline[],
): { kind: Helpline['kind']; helplines: Helpline[] }[] {
  return HELPLINE_KINDS.map(kind => ({
    kind,
    helplines: helplines.filter(helpline => helpline.kind === kind),
  })).filter(group => group.helplines.length > 0);
}

export function getCallUrl({ number }: Helpline): string {
  return `tel:${number.replace(/\D/g, '')}`;
}
