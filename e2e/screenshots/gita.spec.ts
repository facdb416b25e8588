import { press } from '../support/app';
import { captureVariants } from '../support/screenshots';

const READER = {
  slices: {
    gita: {
      bookmarks: ['2.47', '18.66', '2.20', '9.26'].map(verseRef => ({
        id: verseRef,
        verseRef,
        createdAt: '2026-10-22T12:40:00Z',
      })),
      currentVerseRef: '2.47',
      readVerseNumbers: {
        1: Array.from({ length: 47 }, (_, index) => index + 1),
        2: Array.from({ length: 47 }, (_, index) => index + 1),
      },
    },
  },
};

captureVariants('gita reader', async ({ page, t, open, capture, scroll }) => {
  await open(READER);
  await press(page, t('common.tabs.gita'), 'tab');
  await capture('gita');
  await press(page, t('gita.reading.open', { verseRef: '2.47' }));
  await capture('gita-verse');
  await scroll(2000);
  await capture('gita-verse-scrolled');
  await press(page, t('common.back'));
  await press(
    page,
    new RegExp(`^${t('gita.chapter.title', { chapterNumber: 2 })},`),
  );
  await capture('gita-chapter');
  await press(page, t('gita.bookmarks.title'));
  await capture('gita-bookmarks');
});

captureVariants('gita first visit', async ({ page, t, open, capture }) => {
  await open();
  await press(page, t('common.tabs.gita'), 'tab');
  await capture('gita-first-visit');
  await press(page, t('gita.bookmarks.title'));
  await capture('gita-bookmarks-empty');
  await press(page, t('common.back'));
  await press(page, t('gita.topics.seeAllLabel'));
  await capture('gita-topics');
  await press(page, /^(Anger|अनासक्ति|अहंकार)/);
  await capture('gita-topic');
});

captureVariants('gita search', async ({ page, t, open, capture }) => {
  await open();
  await press(page, t('common.tabs.gita'), 'tab');
  await press(page, t('gita.search.title'));
  await capture('gita-search');
  for (const [name, query] of [
    ['results', 'karma yoga'],
    ['distress', 'depresion'],
    ['unknown-verse', '2.99'],
    ['empty', 'xylophone'],
    ['support', 'I want to die'],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await capture(`gita-search-${name}`);
  }
  for (const [name, verseRef] of [
    ['long-metre', '11.15'],
    ['long-compound', '5.8'],
  ]) {
    await page.getByRole('searchbox').fill(verseRef);
    await press(page, new RegExp(`^${t('gita.verseTitle', { verseRef })},`));
    await capture(`gita-verse-${name}`);
    await press(page, t('common.back'));
  }
});

captureVariants(
  'gita daily verse',
  async ({ page, t, open, capture, scroll }) => {
    await open({ time: '2026-10-22T12:40:00Z' });
    await page.getByRole('button', { name: t('gita.daily.open') }).waitFor();
    await scroll(4000);
    await capture('gita-daily-verse');
  },
);
