import { searchCities } from '..';

function describeResults(query, limit = 10) {
  return searchCities(query, limit).map(city => `${city.name}, ${city.region}`);
}

test.each([
  ['edison nj', 'Edison, New Jersey'],
  ['Edison, New Jersey, USA', 'Edison, New Jersey'],
  ['Frisco', 'Frisco, Texas'],
  ['bangalore', 'Bengaluru, Karnataka'],
  ['Gurugram', 'Gurugram, Haryana'],
  ['gurgaon', 'Gurugram, Haryana'],
  ['Allahabad', 'Prayagraj, Uttar Pradesh'],
  ['sao paulo', 'São Paulo, São Paulo'],
  ['  NEW   york ', 'New York City, New York'],
  ['dehra dun', 'Dehradun, Uttarakhand'],
  ['saint louis mo', 'St. Louis, Missouri'],
  ['st petersburg fl', 'St. Petersburg, Florida'],
  ['tromso', 'Tromsø, Troms'],
  ['london ontario', 'London, Ontario'],
  ['birmingham uk', 'Birmingham, England'],
  ['hyderabad pak', 'Hyderabad, Sindh'],
  ['gorakhpur up', 'Gorakhpur, Uttar Pradesh'],
  ['kashi', 'Varanasi, Uttar Pradesh'],
  ['kedarnath', 'Kedarnath, Uttarakhand'],
  ['badrinath', 'Badrinath, Uttarakhand'],
  ['वृंदावन', 'Vrindavan, Uttar Pradesh'],
  ['वृन्दावन', 'Vrindavan, Uttar Pradesh'],
  ['मुंबई', 'Mumbai, Maharashtra'],
  ['गाजियाबाद', 'Ghaziabad, Uttar Pradesh'],
  ['रांची झारखंड', 'Ranchi, Jharkhand'],
])('"%s" finds %s first', (query, expected) => {
  expect(describeResults(query)[0]).toBe(expected);
});

test('a result carries its coordinates, time zone and Hindi names', () => {
  expect(searchCities('edison nj', 1)).toEqual([
    {
      id: '5097529',
      name: 'Edison',
      nameHi: 'एडिसन',
      region: 'New Jersey',
      regionHi: null,
      regionCode: 'NJ',
      country: 'United States',
      countryHi: 'संयुक्त राज्य',
      countryCode: 'US',
      lat: 40.5187,
      lon: -74.4121,
      timeZone: 'America/New_York',
    },
  ]);
});

test('a prefix ranks the largest city first', () => {
  expect(describeResults('mumb')[0]).toBe('Mumbai, Maharashtra');
});

test('a complete name ranks above a larger city that only starts with it', () => {
  expect(describeResults('pen')[0]).toBe('Pen, Maharashtra');
});

test('a primary name ranks above the alias of a larger city', () => {
  expect(describeResults('madras').slice(0, 2)).toEqual([
    'Madras, Oregon',
    'Chennai, Tamil Nadu',
  ]);
});

test('a large city is found by a later word of its name', () => {
  expect(describeResults('delhi')).toContain('New Delhi, Delhi');
});

test('a qualifier excludes other regions', () => {
  expect(describeResults('springfield ma')).not.toContain(
    'Springfield, Illinois',
  );
});

test('a city that matches by several names appears once', () => {
  const ids = searchCities('mumbai', 50).map(city => city.id);

  expect(new Set(ids).size).toBe(ids.length);
});

test('limit caps the result count', () => {
  expect(searchCities('s', 7)).toHaveLength(7);
});

test.each(['', '   ', '?!', 'zzqzzq', 'constructor', 'x '.repeat(50_000)])(
  'unmatched query %# gives no results',
  query => {
    expect(searchCities(query, 10)).toEqual([]);
  },
);
