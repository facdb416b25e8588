import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import { createTestServices } from '../../../../dev/testing/createTestServices';
import { renderApp } from '../../../../dev/testing/renderApp';
import type { Reading } from '../../../../libs/core/horoscope/reading';

const READING: Reading = {
  sign: 2,
  date: '2027-01-11',
  language: 'en',
  text: 'A steady day suits you.',
  theme: 'Work as offering',
  practice: 'Sit quietly at sunset.',
  verseRef: '2.47',
  moonHouse: 10,
  isFallback: false,
};

/** Answers GET /horoscope with `reading`, and fails every other request. */
function mockServer(reading: object | null = READING) {
  const getReading = jest.fn(params => ({
    ...reading,
    sign: params.sign,
    date: params.date,
  }));
  const createSession = jest.fn();
  jest.spyOn(axios, 'request').mockImplementation(async ({ url, params }) => {
    if (url === '/install/session') createSession();
    if (url === '/horoscope' && reading) return { data: getReading(params) };
    throw new Error('Network Error');
  });
  return { getReading, createSession };
}

async function openHoroscope(
  services = createTestServices(),
  storedReading?: Reading,
) {
  await renderApp({
    services,
    slices: {
      horoscope: { readings: storedReading ? { 'en:2': storedReading } : {} },
    },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Horoscope' }));
}

afterEach(() => jest.restoreAllMocks());

test('the reading is for the user’s own sign and the date in the profile’s zone', async () => {
  const { getReading } = mockServer();

  await openHoroscope(
    createTestServices({ time: '2027-01-12T02:00Z', timeZone: 'Asia/Kolkata' }),
  );

  expect(await screen.findByText(READING.text)).toBeTruthy();
  expect(getReading.mock.calls).toEqual([
    [{ sign: 2, date: '2027-01-11', lang: 'en' }],
  ]);
  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Vrishabha');
});

test('another sign can be read and shared', async () => {
  mockServer();
  const services = createTestServices();
  const shareText = jest.spyOn(services.share, 'shareText');
  await openHoroscope(services);

  fireEvent.press(screen.getByRole('radio', { name: 'Mesha' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Share this reading' }),
  );

  expect(shareText).toHaveBeenCalledWith(
    'Mesha horoscope · Monday, 11 January\nWork as offering\n\nA steady day suits you.\n\n' +
      'Spiritual guidance: Sit quietly at sunset.\n\nShared from Udaya',
  );
});

test('offline, the last reading is shown with its date until the connection returns', async () => {
  mockServer();
  const services = createTestServices();
  services.connectivity.setOnline(false);
  await openHoroscope(services, {
    ...READING,
    date: '2027-01-09',
    text: 'Old.',
  });
  expect(
    await screen.findByText(
      'This is your saved reading from Saturday, 9 January.',
    ),
  ).toBeTruthy();

  act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText(READING.text)).toBeTruthy();
});

test('offline without a stored reading, the error says so', async () => {
  const services = createTestServices();
  services.connectivity.setOnline(false);

  await openHoroscope(services);

  expect(await screen.findByText(/You’re offline/)).toBeTruthy();
});

test.each([
  ['a failed request', null],
  ['a malformed response', { text: 1 }],
])('%s offers Try again', async (_description, reading) => {
  mockServer(reading);
  await openHoroscope();
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  mockServer();

  fireEvent.press(retryButton);

  expect(await screen.findByText(READING.text)).toBeTruthy();
});

test('a stored final reading needs no request and no WebSocket', async () => {
  const { getReading, createSession } = mockServer();

  await openHoroscope(createTestServices(), READING);

  expect(await screen.findByText(READING.text)).toBeTruthy();
  expect(getReading).not.toHaveBeenCalled();
  expect(createSession).not.toHaveBeenCalled();
});

test('a fallback reading waits on the WebSocket for its replacement', async () => {
  const { createSession } = mockServer({ ...READING, isFallback: true });

  await openHoroscope();

  await waitFor(() => expect(createSession).toHaveBeenCalled());
});

test('My Kundli opens the form while no person is saved', async () => {
  mockServer();
  await openHoroscope(createTestServices(), READING);

  fireEvent.press(await screen.findByRole('button', { name: /My Kundli/ }));

  expect(
    await screen.findByRole('button', { name: 'Save and see Kundli' }),
  ).toBeTruthy();
});
