import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { createProfile } from '../../../../dev/testing/profiles';
import { renderWithProviders } from '../../../../dev/testing/renderApp';
import { DEITIES } from '../../../../libs/core/deities/deities';
import { FestivalDetailScreen } from '../../FestivalDetail/FestivalDetailScreen';
import { FestivalExportScreen } from '../FestivalExportScreen';
import { NextFestivalCard } from '../NextFestivalCard';

function renderCard(time: string) {
  return renderWithProviders(<NextFestivalCard />, {
    services: createTestServices({ time }),
  });
}

function renderDetail(festivalId: string, date: string, cityQuery?: string) {
  const props = { route: { params: { festivalId, date } } } as ComponentProps<
    typeof FestivalDetailScreen
  >;
  return renderWithProviders(<FestivalDetailScreen {...props} />, {
    profile: createProfile(cityQuery),
  });
}

function press(name: string) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('a Navratri in progress shows its day instead of the days since its start', async () => {
  const props = {
    route: { params: { festivalId: 'sharad-navratri', date: '2027-09-30' } },
  };

  await renderWithProviders(
    <FestivalDetailScreen
      {...(props as ComponentProps<typeof FestivalDetailScreen>)}
    />,
    {
      services: createTestServices({ time: '2027-10-01T10:00-04:00' }),
    },
  );

  expect(screen.getByText(/^Today\W+Day 2: Brahmacharini$/)).toBeOnTheScreen();
});

describe('Today’s card', () => {
  test('counts the days to the next festival', async () => {
    await renderCard('2027-01-11T10:00-05:00');

    expect(
      screen.getByLabelText(
        'Next festival: Makar Sankranti, Thursday, 14 January, In 3 days',
      ),
    ).toBeOnTheScreen();
  });

  test('shows both festivals of a date', async () => {
    await renderCard('2027-10-28T08:00-04:00');

    expect(
      screen.getByLabelText(/^Today’s festival: Diwali/),
    ).toBeOnTheScreen();
    expect(screen.getByText('Naraka Chaturdashi')).toBeOnTheScreen();
  });

  test('shows the moonrise of today’s Sankashti fast', async () => {
    await renderCard('2027-02-23T08:00-05:00');

    expect(
      screen.getByLabelText(/^Sankashti Chaturthi, Sunrise to moonrise/),
    ).toBeOnTheScreen();
  });

  test('gives the window on the day itself', async () => {
    await renderCard('2027-10-18T10:00-04:00');

    expect(screen.getByText('Sunrise to moonrise, 7:51 PM')).toBeOnTheScreen();
  });

  test('keeps yesterday’s Ekadashi until its parana ends', async () => {
    await renderCard('2027-01-19T09:00-05:00');

    expect(
      screen.getByText('Parana Tue, 19 Jan, 7:17 – 9:14 AM'),
    ).toBeOnTheScreen();
  });

  test('names the current day of Navratri', async () => {
    await renderCard('2027-10-01T10:00-04:00');

    expect(screen.getByText('Day 2: Brahmacharini')).toBeOnTheScreen();
  });

  test('drops yesterday’s Ekadashi after its parana', async () => {
    await renderCard('2027-01-19T09:15-05:00');

    expect(screen.queryByText(/Parana/)).toBeNull();
  });
});

describe('Festival Detail', () => {
  test('gives the family city’s date when it differs', async () => {
    await renderDetail('diwali', '2027-10-28', 'London');

    expect(
      screen.getByText('In New Delhi it falls on Friday, 29 October.'),
    ).toBeOnTheScreen();
  });

  test('omits the family city when its date is the same', async () => {
    await renderDetail('diwali', '2027-10-29', 'Singapore');

    expect(screen.queryByText(/In New Delhi/)).toBeNull();
  });

  test('has the note of the Ekadashi itself', async () => {
    await renderDetail('ekadashi', '2027-04-16');

    expect(screen.getByText(/named “granter of wishes”/)).toBeOnTheScreen();
  });

  test('dates the nine days of Navratri', async () => {
    await renderDetail('sharad-navratri', '2027-09-30');

    expect(screen.getByText('Siddhidatri · Fri, 8 Oct')).toBeOnTheScreen();
  });

  test('a deity opens its descriptions for adults and children', async () => {
    const hanuman = DEITIES.find(({ id }) => id === 'hanuman')!;
    await renderDetail('hanuman-jayanti', '2027-04-20');

    await press('Hanuman');

    expect(screen.getByText(hanuman.description)).toBeOnTheScreen();
    expect(screen.getByText(hanuman.childDescription)).toBeOnTheScreen();
  });

  test('shares the date, the times and the city', async () => {
    const { services } = await renderDetail('diwali', '2027-10-28');

    await press('Share');

    expect(services.share.sharedTexts[0]).toContain(
      'Diwali\nThursday, 28 October 2027\nLakshmi puja 5:59 – 8:40 PM\nEdison, NJ · Eastern time',
    );
  });

  test('a past festival can only get a yearly reminder', async () => {
    await renderDetail('karva-chauth', '2026-10-28');

    await press('Remind me');
    expect(screen.getByText('That time has already passed.')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('radio', { name: 'Every year' }));

    expect(
      screen.getByText('We’ll remind you Mon, 18 Oct, 6:51 PM, Eastern time.'),
    ).toBeOnTheScreen();
  });
});

test('a failed export is reported', async () => {
  const { services } = await renderWithProviders(<FestivalExportScreen />);
  jest
    .spyOn(services.share, 'shareFile')
    .mockRejectedValue(new Error('disk full'));
  await screen.findByRole(
    'button',
    { name: 'Export calendar file', busy: false },
    { timeout: 30_000 },
  );

  await press('Export calendar file');

  expect(screen.getByText('Couldn’t open the share sheet.')).toBeOnTheScreen();
});
