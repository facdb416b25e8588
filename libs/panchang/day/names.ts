/** Pratipada to Chaturdashi, which both pakshas share. */
const TITHI_NAMES = [
  'Pratipada',
  'Dwitiya',
  'Tritiya',
  'Chaturthi',
  'Panchami',
  'Shashthi',
  'Saptami',
  'Ashtami',
  'Navami',
  'Dashami',
  'Ekadashi',
  'Dwadashi',
  'Trayodashi',
  'Chaturdashi',
];

const NAKSHATRA_NAMES = [
  'Ashwini',
  'Bharani',
  'Krittika',
  'Rohini',
  'Mrigashira',
  'Ardra',
  'Punarvasu',
  'Pushya',
  'Ashlesha',
  'Magha',
  'Purva Phalguni',
  'Uttara Phalguni',
  'Hasta',
  'Chitra',
  'Swati',
  'Vishakha',
  'Anuradha',
  'Jyeshtha',
  'Mula',
  'Purva Ashadha',
  'Uttara Ashadha',
  'Shravana',
  'Dhanishta',
  'Shatabhisha',
  'Purva Bhadrapada',
  'Uttara Bhadrapada',
  'Revati',
];

const YOGA_NAMES = [
  'Vishkambha',
  'Priti',
  'Ayushman',
  'Saubhagya',
  'Shobhana',
  'Atiganda',
  'Sukarma',
  'Dhriti',
  'Shula',
  'Ganda',
  'Vriddhi',
  'Dhruva',
  'Vyaghata',
  'Harshana',
  'Vajra',
  'Siddhi',
  'Vyatipata',
  'Variyana',
  'Parigha',
  'Shiva',
  'Siddha',
  'Sadhya',
  'Shubha',
  'Shukla',
  'Brahma',
  'Indra',
  'Vaidhriti',
];

/** The seven movable karanas, then the four fixed ones. */
const KARANA_NAMES = [
  'Bava',
  'Balava',
  'Kaulava',
  'Taitila',
  'Gara',
  'Vanija',
  'Vishti',
  'Shakuni',
  'Chatushpada',
  'Naga',
  'Kimstughna',
];

export function getTithiName(tithiIndex: number): string {
  if (tithiIndex === 15) return 'Purnima';
  if (tithiIndex === 30) return 'Amavasya';
  return TITHI_NAMES[(tithiIndex - 1) % 15];
}

export function getNakshatraName(nakshatraIndex: number): string {
  return NAKSHATRA_NAMES[nakshatraIndex - 1];
}

export function getYogaName(yogaIndex: number): string {
  return YOGA_NAMES[yogaIndex - 1];
}

/** Maps a half-tithi (1 to 60) to its karana (1 to 11). The movable seven repeat from 2 to 57. */
export function getKaranaIndex(halfTithiIndex: number): number {
  if (halfTithiIndex === 1) return 11;
  return halfTithiIndex <= 57
    ? ((halfTithiIndex - 2) % 7) + 1
    : halfTithiIndex - 50;
}

export function getKaranaName(karanaIndex: number): string {
  return KARANA_NAMES[karanaIndex - 1];
}
