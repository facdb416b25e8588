import axios from 'axios';

import { createBirthDetails } from '../../../../dev/testing/births';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { loadStore } from '../../../../dev/testing/loadStore';
import { kundliApi } from '../../../api/kundliApi';
import { allDataErased } from '../../persistence/persistSlice';
import {
  birthDetailsDeleted,
  birthDetailsSaved,
  chartStyleSelected,
  selectInsights,
} from '../kundliSlice';

const ASHA = createBirthDetails();

async function startRequest(birthDetails = ASHA) {
  const services = createTestServices();
  const { store, persistor } = await loadStore(services);
  const request = jest
    .spyOn(axios, 'request')
    .mockResolvedValue({ data: { insights: 'You bring warmth.' } });
  store.dispatch(birthDetailsSaved(birthDetails));
  const response = store.dispatch(
    kundliApi.endpoints.getKundliInsights.initiate({
      birthDetails,
      language: 'en',
    }),
  );
  return { services, store, persistor, request, response };
}

afterEach(() => jest.restoreAllMocks());

test('the request lists the other possible Moon sign, and neither label nor place', async () => {
  const { request, response } = await startRequest(
    createBirthDetails({ birthDate: '1991-03-16', birthTime: null }),
  );
  await response;

  const { data } = request.mock.calls[0][0];
  expect(data).toMatchObject({
    chart: {
      ascendantIndex: null,
      moonSignIndex: 12,
      otherMoonSignIndexes: [11],
    },
  });
  expect(JSON.stringify(data)).not.toMatch(/Asha|Jaipur|"lat"/);
});

test('people, insights and the chart style survive a restart', async () => {
  const { services, store, persistor, response } = await startRequest();
  await response;
  store.dispatch(chartStyleSelected('south'));
  await persistor.flush();

  const { store: restartedStore } = await loadStore(services);

  expect(restartedStore.getState().kundli).toMatchObject({
    people: [ASHA],
    insights: { [ASHA.id]: { en: 'You bring warmth.' } },
    chartStyle: 'south',
  });
});

test.each([
  [{ label: 'Asha Sharma' }, 'You bring warmth.'],
  [{ birthTime: '04:35' }, undefined],
])('after the edit %j the insights are %s', async (edit, expectedInsights) => {
  const { store, response } = await startRequest();
  await response;

  store.dispatch(birthDetailsSaved({ ...ASHA, ...edit }));

  expect(selectInsights(store.getState(), ASHA.id, 'en')).toBe(
    expectedInsights,
  );
});

test.each([
  birthDetailsSaved({ ...ASHA, birthTime: null }),
  birthDetailsDeleted(ASHA.id),
  allDataErased(),
])('insights that arrive after $type are dropped', async action => {
  const { store, response } = await startRequest();

  store.dispatch(action);
  await response;

  expect(store.getState().kundli.insights).toEqual({});
});
