import * as fc from 'fast-check';

import { listVerseRefs } from '../../chapters';
import { getTopic } from '../../topics';
import { getVerse } from '../../verses';
import { searchGita, type SearchMatches } from '../searchGita';

function search(query: string) {
  return searchGita(query) as SearchMatches;
}

test.each([
  ['karmanye vadhikaraste', '2.47'],
  ['karmaṇyevādhikāraste', '2.47'],
  ['karmanyevadhikarste ma faleshu', '2.47'],
  ['Yada Yada Hi Dharmasya', '4.7'],
  ['yada yada hi dharmsya glanir bhavti bharat', '4.7'],
  ['यदा यदा ही धर्मस्य', '4.7'],
  ['sarv dharmaan parityajy', '18.66'],
  ['yog karmsu kaushalam', '2.50'],
  ['dharma kshetre kuru kshetre', '1.1'],
  ['uddharet atmanam', '6.5'],
  ['nainam chindanti shastrani', '2.23'],
  ['kalo asmi', '11.32'],
  ['yada yada hi dharmasya meaning in hindi', '4.7'],
])('the quotation "%s" finds %s first', (query, expectedRef) => {
  expect(search(query).verseRefs[0]).toBe(expectedRef);
});

test.each([
  ['lotus leaf', '5.10'],
  ['tortoises', '2.58'],
  ['lamp in a windless place', '6.19'],
  ['the soul is never born', '2.20'],
  ['कमल का पत्ता', '5.10'],
  ['कछुआ', '2.58'],
  ['tortise', '2.58'],
  ['purane kapde', '2.22'],
  ['kamal ka patta', '5.10'],
])('the words "%s" find %s first', (query, expectedRef) => {
  expect(search(query).verseRefs[0]).toBe(expectedRef);
});

test.each(['sanskrit', 'transliteration'] as const)(
  'the pasted %s of any verse finds that verse first',
  field => {
    const missedRefs = listVerseRefs().filter(
      ref => search(getVerse(ref)[field]).verseRefs[0] !== ref,
    );

    expect(missedRefs).toEqual([]);
  },
);

test.each(['anger', 'angry', 'क्रोध', 'ग़ुस्सा', 'gussa'])(
  '"%s" finds the topic of anger',
  query => {
    expect(search(query).topics[0].id).toBe('anger');
  },
);

test('the best verse of a topic comes first', () => {
  expect(search('anxiety').verseRefs[0]).toBe(getTopic('anxiety').verseRefs[0]);
});

test.each([
  'medit',
  'meditaton',
  'medatation',
  'meditaiton',
  'medditation',
  'meditatin',
])('the unfinished or misspelt "%s" finds its topic', query => {
  expect(search(query).topics[0].id).toBe('meditation');
});

test('a misspelt word is corrected among other words', () => {
  expect(search('how to deal with anxeity').topics[0].id).toBe('anxiety');
});

test('a chapter’s name is found in its Hindi pronunciation', () => {
  expect(search('arjun vishad').chapters).toMatchObject([{ number: 1 }]);
});

test('both Hindi spellings of a nasal find the same verses', () => {
  expect(search('शान्ति')).toEqual(search('शांति'));
});

test.each(['bhakti yoga', 'bhakti yog', 'भक्तियोग'])(
  '"%s" finds chapter 12',
  query => {
    expect(search(query).chapters).toMatchObject([{ number: 12 }]);
  },
);

test('a chapter number lists the verses of that chapter', () => {
  expect(search('chapter 12').verseRefs).toHaveLength(20);
});

test.each(['', '   ', 'xylophone', '(.*)[', '🙏'])(
  '"%s" finds nothing',
  query => {
    expect(search(query)).toMatchObject({ topics: [], verseRefs: [] });
  },
);

test.each([
  'I want to die',
  'suicide',
  'आत्महत्या',
  'marna chahta hoon',
  'sucide',
  'kill my self',
  'i wish i was dead',
  'mujhe marna hai',
  'jeene ka man nahi',
  'मरने का मन करता है',
  'अब नहीं जीना',
])('"%s" gets support instead of verses', query => {
  expect(searchGita(query)).toEqual({ kind: 'selfHarm' });
});

test.each([
  'fear of death',
  'the soul does not die',
  'suksham',
  'success',
  'marne ke baad kya hota hai',
  'जीने की कला',
])('"%s" gets verses, not support', query => {
  expect(searchGita(query).kind).toBe('matches');
});

test('any text finds only existing verses', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', size: 'large' }), query => {
      expect(listVerseRefs()).toEqual(
        expect.arrayContaining(search(query).verseRefs ?? []),
      );
    }),
  );
});
