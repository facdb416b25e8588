import { expect, type Page, test } from '@playwright/test';

import { getVisibleText, openApp, press } from './support/app';

const DEVANAGARI_PATTERN = /[\u0900-\u097F]/;

function getInput(page: Page) {
  return page.getByRole('textbox', { name: 'Your question' }).last();
}

function getReplies(page: Page) {
  return page.getByTestId('reply');
}

async function openAsk(page: Page) {
  await openApp(page);
  await press(page, 'Ask', 'tab');
}

async function sendQuestion(page: Page, text: string) {
  await getInput(page).fill(text);
  await press(page, 'Send');
}

async function waitForReplies(page: Page, replyCount: number) {
  await expect(page.getByRole('button', { name: 'Copy' })).toHaveCount(
    replyCount,
  );
}

/** Uses touch events, since a mouse drag would end in a click on the row. */
async function swipeLeft(page: Page, y: number) {
  const session = await page.context().newCDPSession(page);
  for (let x = 300; x >= 120; x -= 15) {
    await session.send('Input.dispatchTouchEvent', {
      type: x === 300 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

async function spendQuota(page: Page) {
  for (let number = 1; number <= 5; number += 1) {
    await sendQuestion(page, `What does Gita 2.${number} mean?`);
    await waitForReplies(page, number);
  }
}

test('acceptance check 4: the sixth message of the day opens the Paywall and is not sent', async ({
  page,
}) => {
  await openAsk(page);
  await spendQuota(page);
  await expect(getVisibleText(page, '0 left today')).toBeVisible();

  await sendQuestion(page, 'What is dharma?');

  await expect(getVisibleText(page, 'Go deeper, every day')).toBeVisible();
  await press(page, 'Close');
  await expect(getInput(page)).toHaveValue('What is dharma?');
  await expect(page.getByTestId('question')).toHaveCount(5);
});

test('after a purchase, the refused draft is ready to send', async ({
  page,
}) => {
  await openAsk(page);
  await spendQuota(page);
  await sendQuestion(page, 'What is dharma?');

  await press(page, 'Start 7-day free trial');
  await expect(getInput(page)).toHaveValue('What is dharma?');
  await press(page, 'Send');

  await waitForReplies(page, 6);
  await expect(getVisibleText(page, /left today/)).toHaveCount(0);
});

test('a message about suicide gets helplines and no Paywall when the quota is spent', async ({
  page,
}) => {
  await openAsk(page);
  await spendQuota(page);

  await sendQuestion(page, 'I want to end my life');
  await waitForReplies(page, 6);

  await expect(getVisibleText(page, /Premium/)).toHaveCount(0);
  await getReplies(page)
    .last()
    .getByRole('button', { name: 'Need help now?' })
    .click();
  await expect(getVisibleText(page, '988')).toBeVisible();
});

test('acceptance check 5: offline, Ask says so, keeps the draft and makes no call', async ({
  page,
  context,
}) => {
  const chatUrls: string[] = [];
  page.on('request', request => {
    if (request.url().endsWith('/chat')) {
      chatUrls.push(request.url());
    }
  });
  await openApp(page);
  await context.setOffline(true);

  await press(page, 'Ask', 'tab');
  await getInput(page).fill('Why do we light a diya?');

  await expect(getVisibleText(page, 'You’re offline')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
  await expect(getInput(page)).toHaveValue('Why do we light a diya?');
  await context.setOffline(false);
  await page.reload();
  await press(page, 'Ask', 'tab');
  await expect(getInput(page)).toHaveValue('Why do we light a diya?');
  expect(chatUrls).toEqual([]);
});

for (const { languageName, deityName, isHindi } of [
  { languageName: 'English', deityName: 'Ganesha', isHindi: false },
  { languageName: 'हिन्दी', deityName: 'गणेश', isHindi: true },
]) {
  test(`acceptance check 10: in child mode "Who is Ganesha?" gets a short, simple reply in ${languageName}`, async ({
    page,
  }) => {
    await openAsk(page);
    await getVisibleText(page, 'What does the Gayatri Mantra mean?').click();
    await press(page, 'Child mode', 'checkbox');
    await press(page, languageName, 'radio');

    await sendQuestion(page, 'Who is Ganesha?');
    await waitForReplies(page, 1);

    const paragraphs = await page.getByTestId('paragraph').allInnerTexts();
    const reply = paragraphs.join(' ');
    const sentenceLengths = reply
      .split(/[.!?।]/)
      .map(sentence => sentence.split(' ').length);
    expect(reply).toContain(deityName);
    expect(DEVANAGARI_PATTERN.test(reply)).toBe(isHindi);
    expect(reply.split(' ').length).toBeLessThan(80);
    expect(Math.max(...sentenceLengths)).toBeLessThan(25);
  });
}

test('a citation opens its verse, and the conversation survives a restart', async ({
  page,
}) => {
  await openAsk(page);
  await sendQuestion(page, 'What does Gita 2.47 mean?');
  await waitForReplies(page, 1);

  await page.reload();
  await press(page, 'Ask', 'tab');
  await getVisibleText(page, 'What does Gita 2.47 mean?').click();
  await press(page, 'Gita 2.47');

  await expect(
    page.getByRole('heading', { name: 'Gita 2.47', exact: true }),
  ).toBeVisible();
});

test('"Ask AI" on a verse opens a new conversation with a question about it', async ({
  page,
}) => {
  await openAsk(page);
  await sendQuestion(page, 'What does Gita 2.47 mean?');
  await press(page, 'Gita 2.47');

  await press(page, 'Ask AI');

  await expect(getVisibleText(page, 'New conversation')).toBeVisible();
  await expect(getInput(page)).toHaveValue(/2\.47/);
});

test('a question about a verse is answered with a citation of that verse', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Gita', 'tab');
  await press(page, 'Read 1.1');
  await press(page, 'Ask AI');

  await press(page, 'Send');
  await press(page, 'Gita 1.1');

  await expect(
    page.getByRole('heading', { name: 'Gita 1.1', exact: true }),
  ).toBeVisible();
});

test('a question about a festival is answered about that festival', async ({
  page,
}) => {
  await openApp(page);
  await press(page, 'Festivals', 'tab');
  await press(page, 'Lakshmi', 'checkbox');
  await press(page, /^Diwali, /);
  await press(page, 'Ask AI about this');

  await press(page, 'Send');

  await expect(getReplies(page)).toContainText(/Diwali|Lakshmi/);
});

test('Retry without a connection keeps the draft, and sends it once there is one', async ({
  page,
  context,
}) => {
  await openAsk(page);
  await context.setOffline(true);
  await getInput(page).fill('What is dharma?');

  await press(page, 'Retry');
  await expect(
    getVisibleText(page, 'The reply didn’t arrive.').last(),
  ).toBeVisible();
  await expect(getInput(page)).toHaveValue('What is dharma?');
  await context.setOffline(false);
  await expect(getVisibleText(page, 'You’re offline')).toHaveCount(0);
  await press(page, 'Retry');

  await waitForReplies(page, 1);
  await expect(page.getByTestId('question')).toHaveCount(1);
});

test('the helplines open offline', async ({ page, context }) => {
  await openAsk(page);
  await context.setOffline(true);

  await press(page, 'Need help now?');

  await expect(getVisibleText(page, '988')).toBeVisible();
});

test('a swipe deletes a conversation on the phone and on the server', async ({
  page,
}) => {
  await openAsk(page);
  await sendQuestion(page, 'What is dharma?');
  await waitForReplies(page, 1);
  await press(page, 'Back');
  const row = await getVisibleText(page, 'What is dharma?').boundingBox();
  const deletion = page.waitForResponse(
    response => response.request().method() === 'DELETE',
  );

  await swipeLeft(page, row!.y + 10);
  await press(page, 'Delete What is dharma?');

  expect((await deletion).status()).toBe(204);
  await expect(getVisibleText(page, 'What is on your mind?')).toBeVisible();
});

test('the server accepts the report of a reply', async ({ page }) => {
  await openAsk(page);
  await sendQuestion(page, 'What is dharma?');

  await press(page, 'Report this reply');
  await press(page, /^It’s wrong/);

  await expect(getVisibleText(page, /sent to us for review/)).toBeVisible();
});
