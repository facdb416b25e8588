import moment from 'moment-timezone';

import overrides from '../../../../content/cities/overrides.json';
import { getCityTable } from '../cityTable';
import { listCities } from './listCities';

test('importing the search does not load the table', () => {
  jest.isolateModules(() => {
    const loadTable = jest.fn();
    jest.doMock('../../../../content/cities/cities.generated.json', loadTable);

    jest.requireActual('..');

    jest.dontMock('../../../../content/cities/cities.generated.json');
    expect(loadTable).not.toHaveBeenCalled();
  });
});

test('the time zone database knows every listed zone', () => {
  const { timeZones } = getCityTable();

  expect(timeZones.filter(zone => !moment.tz.zone(zone))).toEqual([]);
});

test('the table has the current Hindi name of every override', () => {
  const hindiNames = new Map(listCities().map(city => [city.id, city.nameHi]));

  const staleIds = Object.keys(overrides).filter(
    id => hindiNames.get(id) !== overrides[id].nameHi,
  );

  expect(staleIds).toEqual([]);
});
