import { screen } from '@testing-library/react-native';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { getDailyVerseRef } from '../../../../libs/core/gita/dailyVerse';
import { addDays } from '../../../../libs/panchang';
import { VerseOfDayCard } from '../VerseOfDayCard';

function renderCard(time: string) {
  return renderWithProviders(<VerseOfDayCard />, {
    services: createTestServices({ time }),
  });
}

function findDateOfVerse(verseRef: string) {
  return Array.from({ length: 365 }, (_, dayCount) =>
    addDays('2027-01-01', dayCount),
  ).find(date => getDailyVerseRef(date) === verseRef);
}

test('the verse follows the date in the profile’s time zone', async () => {
  await renderCard('2027-01-10T23:30:00-05:00');

  expect(screen.getByRole('heading')).toHaveTextContent(
    `Verse of the day · Gita ${getDailyVerseRef('2027-01-10')}`,
  );
});

test.each([
  ['a free clip', '2.47', 'Listen · 1 min'],
  ['a locked clip', '18.66', 'Read aloud'],
  ['no clip', '6.19', 'Read aloud'],
])('a verse with %s (%s) offers "%s"', async (_clip, verseRef, name) => {
  await renderCard(`${findDateOfVerse(verseRef)}T12:00:00-05:00`);

  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});
