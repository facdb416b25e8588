import table from '../../../../content/guidance/moon-signs.generated.json';
import { listMoonSignChanges } from '../..';

function listTableChanges() {
  let instantMs = Date.parse(table.start);
  return [0, ...table.durationsMinutes].map((minutes, index) => {
    instantMs += minutes * 60_000;
    return {
      instantMs,
      signIndex: ((table.firstSignIndex - 1 + index) % 12) + 1,
    };
  });
}

test.each(['2025-01', '2063-07', '2100-12'])(
  'the generated table agrees with the calendar in %s',
  month => {
    const expected = listMoonSignChanges(`${month}-01`, `${month}-31`).map(
      ({ instant, toIndex }) => ({
        instantMs: Math.round(Date.parse(instant) / 60_000) * 60_000,
        signIndex: toIndex,
      }),
    );

    const actual = listTableChanges().filter(({ instantMs }) =>
      new Date(instantMs).toISOString().startsWith(month),
    );

    expect(actual).toEqual(expected);
  },
);
