import { createBirthDetails } from '../../../../dev/testing/births';
import {
  type BirthFormValues,
  createBirthFormSchema,
  getInitialValues,
} from '../birthForm';

// 01:30 on 12 January in Jaipur, while it is still 11 January in America.
const schema = createBirthFormSchema({
  getTime: () => Date.parse('2027-01-11T20:00Z'),
});

function parseValues(values: Partial<BirthFormValues>) {
  return schema.safeParse({
    ...getInitialValues(createBirthDetails()),
    ...values,
  });
}

function listErrors(values: Partial<BirthFormValues>) {
  return parseValues(values).error?.issues.map(({ message }) => message);
}

test('an empty form reports every missing field at once', () => {
  expect(listErrors(getInitialValues())).toEqual([
    'labelMissing',
    'dateMissing',
    'timeMissing',
    'cityMissing',
  ]);
});

test.each([
  [{ label: '   ' }, 'labelMissing'],
  [{ label: 'a'.repeat(41) }, 'labelTooLong'],
  [{ birthDate: '1900-12-31' }, 'dateTooEarly'],
  [{ birthDate: '2027-01-13' }, 'dateInFuture'],
  [{ birthDate: '2027-01-12', birthTime: '01:31' }, 'timeInFuture'],
])('%j is rejected as %s', (values, expectedError) => {
  expect(listErrors(values)).toEqual([expectedError]);
});

test.each([
  { birthDate: '1901-01-01' },
  { birthDate: '2027-01-12', birthTime: '01:30' },
])('%j is the last valid value at its end of the range', values => {
  expect(listErrors(values)).toBeUndefined();
});

test('the label loses stray spaces', () => {
  expect(parseValues({ label: '  आशा   शर्मा ' }).data?.label).toBe('आशा शर्मा');
});

test('an unknown time discards the time that was chosen before', () => {
  expect(parseValues({ isTimeUnknown: true }).data?.birthTime).toBeNull();
});
