import artSources from '../../../../assets/art/art.generated.json';
import ekadashis from '../../../../content/festivals/ekadashis.json';
import { createProfile } from '../../../../dev/testing/profiles';
import { listFestivalOccurrences } from '../../../panchang';
import { FESTIVAL_RULES } from '../../../panchang/festivals/rules';
import { ARTWORK_GRADIENTS } from '../../../styles/artwork';
import { DEITIES, getDeityArtwork } from '../../deities/deities';
import { FESTIVALS, isMonthlyVrat } from '../catalog';
import { getFestivalContent, NAVRATRI_DAYS } from '../festivalContent';

const DEITY_IDS = DEITIES.map(({ id }) => id);

function expectBothLanguages(record: object, fields: string[]) {
  for (const field of fields) {
    expect(record).toMatchObject({
      [field]: expect.stringMatching(/[A-Za-z]{2}/),
      [`${field}Hi`]: expect.stringMatching(/[\u0900-\u097F]{2}/),
    });
  }
}

test('the catalog has one entry for each date rule', () => {
  expect(FESTIVALS.map(({ id }) => id)).toEqual(
    FESTIVAL_RULES.map(({ id }) => id),
  );
});

test('the monthly vrats are the rules that recur', () => {
  const occurrences = listFestivalOccurrences(
    '2027-01-01',
    '2027-12-31',
    createProfile().city,
  );

  for (const { festivalId, isRecurring } of occurrences) {
    expect([festivalId, isMonthlyVrat(festivalId)]).toEqual([
      festivalId,
      isRecurring,
    ]);
  }
});

describe.each(FESTIVALS)('$id', festival => {
  const content = getFestivalContent(festival.id);

  test('has every text in both languages', () => {
    expectBothLanguages(festival, ['name', 'summary']);
    expectBothLanguages(content, [
      'meaning',
      'story',
      'vratNotes',
      'regionalNotes',
      'childVersion',
    ]);
    expect(content.rituals.length).toBeGreaterThan(1);
    content.rituals.forEach(ritual =>
      expectBothLanguages(ritual, ['title', 'text']),
    );
  });

  test('names existing artwork and deities', () => {
    expect(ARTWORK_GRADIENTS).toHaveProperty(festival.artwork.gradient);
    expect(artSources).toHaveProperty(festival.artwork.motif);
    expect(DEITY_IDS).toEqual(expect.arrayContaining(festival.deityIds));
  });
});

test.each(FESTIVALS.filter(({ isFast }) => isFast))(
  'the fast of $id exempts children, the pregnant and the unwell',
  ({ id }) => {
    expect(getFestivalContent(id).vratNotes).toMatch(
      /children.*pregnant.*unwell/i,
    );
  },
);

test.each(DEITIES)(
  '$id has an emblem and both descriptions in both languages',
  deity => {
    expectBothLanguages(deity, ['name', 'description', 'childDescription']);
    expect(artSources).toHaveProperty(getDeityArtwork(deity.id).motif);
  },
);

test('each of the 26 Ekadashis has its own month, paksha and note', () => {
  ekadashis.forEach(ekadashi =>
    expectBothLanguages(ekadashi, ['name', 'note']),
  );
  expect(new Set(ekadashis.map(({ note }) => note)).size).toBe(26);
  expect(
    new Set(ekadashis.map(({ amantaMonth, paksha }) => amantaMonth + paksha))
      .size,
  ).toBe(26);
});

test('the nine days of Navratri are in order and in both languages', () => {
  NAVRATRI_DAYS.forEach(day => expectBothLanguages(day, ['name', 'note']));
  expect(NAVRATRI_DAYS.map(({ day }) => day)).toEqual([
    1, 2, 3, 4, 5, 6, 7, 8, 9,
  ]);
});
