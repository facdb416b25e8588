import rules from '../../../content/festivals/rules.json';

/** The instant or part of the day at which a tithi must be in force. */
export type Observance =
  | 'sunrise'
  | 'madhyahna-start'
  | 'sunset'
  | 'moonrise'
  | 'purvahna'
  | 'madhyahna'
  | 'aparahna'
  | 'pradosh'
  | 'nishita';

export type RuleException = 'rohini' | 'shravana' | 'smarta';

/** How one day is chosen for a tithi. With `observance` alone it is the default rule. */
export interface DaySelectionRule {
  observance: Observance;
  /** The tithi must last from the observance until this muhurta position. */
  requiredUntilPosition?: number;
  /** The tithi must cover at least one ghati of the observance. */
  requiresGhati?: boolean;
  /** Chooses between two qualifying days. The default is `first`. */
  tieBreak?: 'first' | 'last' | 'longer';
  /**
   * Applies if no day qualifies. `previous`, the default, is the last day whose
   * observance starts before the tithi does; `next` is the day after that.
   */
  fallback?: 'previous' | 'next';
  exception?: RuleException;
}

export interface TithiRule extends DaySelectionRule {
  id: string;
  kind: 'tithi';
  /** Null for a vrat of every month, adhika months included. */
  amantaMonth: number | null;
  /** Uses the adhika month in a year that has one of this name. */
  prefersAdhika?: boolean;
  tithiIndices: number[];
  /** Replaces the displayed window that follows from `observance`. */
  display?: 'sunrise-to-sunrise' | 'day-after-bhadra' | 'evening-after-bhadra';
  /** The muhurta positions of a puja that differs from the displayed window. */
  pujaPositions?: [number, number];
  showsMoonrise?: boolean;
  isNavratri?: boolean;
}

export interface IngressRule {
  id: string;
  kind: 'ingress';
  /** Null for all twelve signs. */
  signIndex: number | null;
}

export interface DayAfterRule {
  id: string;
  kind: 'day-after';
  /** The ID of a tithi rule. */
  festivalId: string;
}

export type FestivalRule = TithiRule | IngressRule | DayAfterRule;

/** Annual festivals in calendar order, then recurring vrats. */
export const FESTIVAL_RULES = rules as FestivalRule[];

export function getFestivalRule(festivalId: string): FestivalRule {
  const rule = FESTIVAL_RULES.find(({ id }) => id === festivalId);
  if (!rule) {
    throw new RangeError(
      `festivalId must name a festival rule, received "${festivalId}"`,
    );
  }
  return rule;
}
