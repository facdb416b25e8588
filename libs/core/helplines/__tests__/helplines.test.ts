import {
  getCallUrl,
  groupHelplines,
  listHelplineCountries,
} from '../helplines';

describe.each(listHelplineCountries('en'))('$name', ({ helplines }) => {
  test('lists an emergency number first', () => {
    expect(groupHelplines(helplines)[0].kind).toBe('emergency');
  });

  test('shows every helpline in a group', () => {
    const groups = groupHelplines(helplines);

    expect(groups.flatMap(group => group.helplines)).toHaveLength(
      helplines.length,
    );
  });

  test('has a source, a Hindi name and a dialable number for each helpline', () => {
    for (const helpline of helplines) {
      expect(helpline.sources[0]).toMatch(/^https?:\/\//);
      expect(helpline.nameHi).toMatch(/[\u0900-\u097F]/);
      expect(helpline.number).toMatch(/^[\d -]+$/);
      expect(getCallUrl(helpline)).toMatch(/^tel:\d{2,11}$/);
    }
  });
});
