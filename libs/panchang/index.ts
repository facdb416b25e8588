// The calendar's public interface. Dates are YYYY-MM-DD, returned instants are ISO
// strings in UTC, and indices start at 1. Invalid input throws a RangeError.
export { computeDaySummary, type DaySummary } from './day/daySummary';
export { getPaksha, type LunarMonth, type Paksha } from './day/lunarMonth';
export { computeMoonPhase, type MoonPhase } from './day/moonPhase';
export type { Choghadiya, ChoghadiyaId } from './day/muhurats';
export {
  computePanchangDay,
  computeRahukaal,
  type Muhurat,
  type PanchangDay,
  type PolarFallback,
  type SunriseElement,
} from './day/panchangDay';
export {
  computePanchangDetails,
  type ElementSpan,
  type PanchangDetails,
} from './day/panchangDetails';
export type { TithiDecision } from './festivals/daySelection';
export type { WindowKind } from './festivals/displayedWindow';
export {
  type CandidateDay,
  type DateExplanation,
  type DayAfterExplanation,
  explainFestivalDate,
  type IngressExplanation,
  type TithiExplanation,
} from './festivals/explanation';
export {
  computeFestivalDetails,
  type FestivalDetails,
  type NavratriDay,
} from './festivals/festivalDetails';
export type { IngressDecision } from './festivals/ingressSelection';
export {
  type FestivalOccurrence,
  findFestivalOccurrence,
  listFestivalOccurrences,
  type OccurrenceRef,
} from './festivals/occurrences';
export {
  computeLunarDate,
  convertToAmantaMonth,
  convertToPurnimantaMonth,
  listPersonalTithiOccurrences,
  type LunarDate,
  type PersonalTithi,
  type PersonalTithiOccurrence,
} from './festivals/personalTithi';
export type { Observance } from './festivals/rules';
export {
  type CurrentDasha,
  type DashaPeriod,
  findCurrentDasha,
  type Mahadasha,
} from './kundli/dashas';
export type { GrahaId } from './kundli/grahas';
export {
  type BirthInput,
  computeKundliChart,
  type Graha,
  type KundliChart,
  type ZodiacPosition,
} from './kundli/kundliChart';
export { listMoonSignChanges, type MoonChange } from './kundli/moonChanges';
export { getLocationKey, type Location } from './location';
export {
  addDays,
  addMonths,
  countDaysBetween,
  FIRST_SUPPORTED_DATE,
  getWeekday,
  isSupportedDate,
  LAST_SUPPORTED_DATE,
} from './time/civilDate';
export type { TimeSpan } from './time/interval';
export {
  convertLocalTimeToInstant,
  getCivilDate,
  getLocalTime,
  getLocalTimeStatus,
  getUtcOffsetMinutes,
  isKnownTimeZone,
  type LocalTime,
  type LocalTimeStatus,
} from './time/timeZone';
