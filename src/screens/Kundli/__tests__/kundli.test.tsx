import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';

import {
  createBirthDetails,
  createKundliSlices,
} from '../../../../dev/testing/births';
import { createProfile } from '../../../../dev/testing/profiles';
import { renderApp } from '../../../../dev/testing/renderApp';

async function pressButton(name: string | RegExp) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

async function openKundli(
  details: Parameters<typeof createBirthDetails>[0] = {},
  zodiacSign: number | null = 2,
) {
  await renderApp({
    profile: createProfile('Edison NJ', { zodiacSign }),
    slices: createKundliSlices(createBirthDetails(details)),
  });
  await pressButton('Kundli');
  await pressButton(/Asha/);
  // No request succeeds unless a test mocks it.
  await screen.findByText('The insights couldn’t be written just now.');
}

async function pickValue(field: RegExp, value: string) {
  await pressButton(field);
  fireEvent.changeText(screen.getByTestId('date-picker'), value);
  await pressButton('Done');
}

// The cache keeps the insights request for 20 s after unmounting, and a real timer would outlive the tests.
jest.useFakeTimers();

afterEach(() => jest.restoreAllMocks());

test('the chart has a text equivalent that names each house’s sign and grahas', async () => {
  await openKundli();

  expect(
    screen.getByRole('img', { name: /^Rashi chart/ }),
  ).toHaveAccessibleName(
    /House 1, Simha: Ascendant\. House 2, Kanya: no grahas\..*House 6, Makara: Saturn, Rahu \(retrograde\)\. House 7, Kumbha: Sun, Moon\./,
  );
});

test('when the insights fail, the chart stays and Retry loads them', async () => {
  await openKundli();
  expect(screen.getByLabelText('Ascendant, Simha')).toBeTruthy();
  jest
    .spyOn(axios, 'request')
    .mockResolvedValue({ data: { insights: 'You bring warmth.' } });

  await pressButton('Retry');

  expect(await screen.findByText('You bring warmth.')).toBeTruthy();
});

test('a response without insights offers Retry again', async () => {
  await openKundli();
  const request = jest
    .spyOn(axios, 'request')
    .mockResolvedValue({ data: '<html></html>' });

  await pressButton('Retry');
  await waitFor(() => expect(request).toHaveBeenCalled());

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeTruthy();
});

test('without a time, a changed Moon sign shows both values, and no dasha or rashi is offered', async () => {
  await openKundli({ birthDate: '1991-03-16', birthTime: null }, null);

  expect(screen.getByLabelText('Moon sign, Kumbha or Meena')).toBeTruthy();
  expect(screen.queryByText(/mahadasha/)).toBeNull();
  expect(screen.queryByText('Set as my rashi')).toBeNull();
});

test('the Moon sign can become the profile’s rashi', async () => {
  await openKundli({}, null);

  await pressButton('Set as my rashi');

  expect(await screen.findByText('Your rashi is now Kumbha.')).toBeTruthy();
  expect(screen.queryByText('Set as my rashi')).toBeNull();
});

test('an added birth time replaces “Needs birth time” with the ascendant', async () => {
  await openKundli({ birthTime: null });

  await pressButton('Add birth time');
  fireEvent.press(await screen.findByRole('switch'));
  await pickValue(/^Birth time,/, '16:35');
  await pressButton('Save and see Kundli');

  expect(await screen.findByLabelText('Ascendant, Simha')).toBeTruthy();
  await pressButton('Back');
  expect(await screen.findAllByRole('button', { name: /Asha/ })).toHaveLength(
    1,
  );
});

test('a future date is refused beside its field', async () => {
  await openKundli();
  await pressButton('Edit birth details');

  await pickValue(/^Birth date,/, '2031-03-14');
  await pressButton('Save and see Kundli');

  expect(
    await screen.findByText('Birth date can’t be in the future.'),
  ).toBeTruthy();
});

test('the form’s error summary is removed once its fields are valid', async () => {
  await openKundli();
  await pressButton('Edit birth details');
  fireEvent.changeText(await screen.findByLabelText('Name'), '');
  await pressButton('Save and see Kundli');
  await screen.findByText('Please check the marked fields.');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Asha');

  await waitFor(() =>
    expect(screen.queryByText('Please check the marked fields.')).toBeNull(),
  );
});

test('leaving the form with changes asks first', async () => {
  await openKundli();
  await pressButton('Edit birth details');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Asha Sharma');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeTruthy();
});

test('a time that daylight saving skipped is pointed out with the offset used', async () => {
  await openKundli({
    cityQuery: 'Edison NJ',
    birthDate: '2021-03-14',
    birthTime: '02:30',
  });

  expect(screen.getByText(/They went forward that day.*UTC−5/)).toBeTruthy();
});

test('deleting the last person returns to the empty list', async () => {
  await openKundli();

  await pressButton('Delete this Kundli');
  await pressButton('Delete');

  expect(
    await screen.findByRole('button', { name: 'Add birth details' }),
  ).toBeTruthy();
});
