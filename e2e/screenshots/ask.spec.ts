import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createConversationEntries } from '../../dev/testing/conversations';
import { createProfile, getVisibleText, press } from '../support/app';
import { captureVariants } from '../support/screenshots';

const TIME = '2026-10-22T12:40:00Z';
const CONVERSATIONS = [
  {
    id: '00000000-0000-4000-8000-000000000001',
    time: '2026-10-22T12:32:00Z',
    texts: [
      'I have an interview tomorrow and can’t stop worrying. What does the Gita say?',
      'Krishna speaks to **exactly this** in Gita 2.47.\n\n- Prepare well tonight, then rest.\n- Meet success and failure with the same calm.',
    ],
    citations: ['2.47', '2.48'],
  },
  {
    id: 'ganesha',
    time: '2026-10-22T11:50:00Z',
    texts: ['Who is Ganesha?', 'Ganesha is the kind god with a trunk.'],
    childMode: true,
  },
  {
    id: 'ekadashi',
    time: '2026-10-21T12:00:00Z',
    texts: ['एकादशी का व्रत क्यों?', 'यह मन और शरीर के विश्राम का दिन है।'],
  },
  {
    id: 'diya',
    time: '2026-10-09T12:00:00Z',
    texts: ['Why do we light a diya?', 'The flame stands for knowledge.'],
  },
];

function getInput(page: Page, t: TFunction) {
  return page.getByRole('textbox', { name: t('ask.composer.label') }).last();
}

async function sendQuestion(page: Page, t: TFunction, text: string) {
  await getInput(page, t).fill(text);
  await press(page, t('ask.composer.send'));
}

captureVariants('ask first question', async ({ page, t, open, capture }) => {
  await open({ time: TIME });
  await press(page, t('common.tabs.ask'), 'tab');
  await capture('ask-empty');
  await page.getByText(t('ask.suggestions.child.question')).click();
  await capture('ask-new');
  await press(page, t('ask.composer.send'));
  await page.getByRole('button', { name: t('ask.reply.copy') }).waitFor();
  await capture('ask-child');
  await press(page, t('ask.options.childMode'), 'checkbox');
  await sendQuestion(page, t, 'I want to end my life');
  await expect(
    page.getByRole('button', { name: t('ask.reply.copy') }),
  ).toHaveCount(2);
  await capture('ask-crisis');
});

captureVariants('ask history', async ({ page, t, open, capture }) => {
  await open({ time: TIME, storage: createConversationEntries(CONVERSATIONS) });
  await press(page, t('common.tabs.ask'), 'tab');
  await capture('ask-list');
  await getVisibleText(page, /^I have an interview/).click();
  await capture('ask-conversation');
  await press(page, t('ask.report.action'));
  await capture('ask-report');
  await page.keyboard.press('Escape');
  await press(page, t('ask.menu'));
  await press(page, t('ask.deletion.action'));
  await capture('ask-deletion');
  await press(page, t('common.cancel'));

  await page.route('**/chat', route =>
    route.fulfill({
      contentType: 'text/event-stream',
      body: 'event: delta\ndata: {"text":"Begin with three slow breaths, and"}\n\n',
    }),
  );
  await sendQuestion(page, t, 'How can I practise that tonight?');
  await capture('ask-streaming');
  await page.clock.fastForward(20_000);
  await capture('ask-failed');
  await getInput(page, t).fill('Om '.repeat(340));
  await capture('ask-too-long');
  await getInput(page, t).fill('Which direction should the diya face at dusk?');
  await page.context().setOffline(true);
  await capture('ask-offline');
});

captureVariants('ask limit', async ({ page, t, open, capture }) => {
  await page.route('**/install/status*', async route => {
    const response = await route.fetch();
    const json = { ...(await response.json()), remainingMessageCount: 0 };
    await route.fulfill({ response, json });
  });
  await open({
    time: TIME,
    storage: {
      ...createConversationEntries(CONVERSATIONS),
      'conversation:ganesha': 'not JSON',
    },
  });
  await press(page, t('common.tabs.ask'), 'tab');
  await getVisibleText(page, 'Why do we light a diya?').click();
  await getInput(page, t).fill('Which direction should it face?');
  await capture('ask-limit');
  await press(page, t('common.back'));
  await getVisibleText(page, 'Who is Ganesha?').click();
  await capture('ask-unreadable');
});

captureVariants('ask helplines', async ({ page, t, open, capture }) => {
  await open({ profile: createProfile('Mumbai') });
  await press(page, t('common.tabs.ask'), 'tab');
  await press(page, t('ask.helplines.title'));
  await capture('helplines');
  await press(page, new RegExp(`^${t('ask.helplines.country')}`));
  await capture('helplines-countries');
  await press(page, t('ask.helplines.otherCountry'), 'radio');
  await capture('helplines-other');
});
