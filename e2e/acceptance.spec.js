import { choiceOf, expect, paper, test } from './support/fixtures';

const GREEN = 'rgb(232, 248, 236)';
const RED = 'rgb(255, 240, 240)';
const [first, second] = paper(1);

async function expectNothingRecorded({ find, tap }) {
  await tap('tab-home');
  for (const examNo of [1, 2, 3])
    await expect(find(`exam-card-${examNo}`)).toHaveText(/Best —0\/50$/);
  await expect(find('review-count')).toHaveText('0');
  await expect(find('bookmark-count')).toHaveText('0');
  const emptyStates = {
    review: 'No mistakes to review yet.',
    bookmarks: 'bookmark icon',
    stats: 'Finish a question to see statistics.',
  };
  for (const [tab, text] of Object.entries(emptyStates)) {
    await tap(`tab-${tab}`);
    await expect(find('empty-state')).toContainText(text);
  }
}

test('1. Fresh install', async ({ app }) => {
  await app.open();
  await expectNothingRecorded(app);
});

test('2. Correct answer', async ({ app }) => {
  await app.open();
  await app.startExam();
  await app.tap(choiceOf(first, true));
  for (const at of [0, 1, 2, 3]) await expect(app.find(`choice-${at}`)).toBeDisabled();
  await expect(app.find(choiceOf(first, true))).toHaveCSS('background-color', GREEN);
  await expect(app.find('explanation')).toBeInViewport();
  await app.tap('quit');
  await expect(app.find('review-count')).toHaveText('0');
});

test('3. Wrong answer', async ({ app }) => {
  await app.open();
  await app.startExam();
  await app.answer([first]);
  await app.tap(choiceOf(second, false));
  await expect(app.find(choiceOf(second, false))).toHaveCSS('background-color', RED);
  await expect(app.find(choiceOf(second, true))).toHaveCSS('background-color', GREEN);
  await app.tap('quit');
  await expect(app.find('review-count')).toHaveText('1');
});

test('4. Resume', async ({ launch }) => {
  const before = await launch();
  await before.open();
  await before.startExam(2);
  await before.answer(paper(2).slice(0, 10), at => at < 7);
  await expect(before.find('progress')).toHaveText('11 / 50');
  await before.kill();

  const after = await launch();
  await after.open();
  await after.tap('exam-card-2', 'resume');
  await expect(after.find('progress')).toHaveText('11 / 50');
  await after.tap('quit', 'tab-stats');
  await expect(after.find('questions-met')).toContainText('10 / 150');
  await expect(after.find('overall-accuracy')).toContainText('70%');
  await after.kill();
});

test('5. Result screen', async ({ app }) => {
  await app.open();
  await app.startExam();
  await app.answer(paper(1), at => at < 30);
  await expect(app.find('score')).toHaveText(/^30 \/ 50 60%Pass/);
  const rows = [...(await app.find('topic-scores').innerText()).matchAll(/(\d+) \/ (\d+)/g)];
  const total = column => rows.reduce((sum, row) => sum + Number(row[column]), 0);
  expect([total(1), total(2)]).toEqual([30, 50]);
  await expect(app.find(/^question-row-/)).toHaveCount(20);
});

test('6. Clearing a mistake', async ({ app }) => {
  const three = paper(1).slice(0, 3);
  await app.open();
  await app.startExam();
  await app.answer(three, () => false);
  await app.tap('quit', 'tab-review', 'start-review');
  await app.answer(three, at => at === 1);
  await expect(app.find('summary')).toContainText('corrected 1 of 3');
  await app.tap('home', 'tab-review');
  await expect(app.find(/^question-row-/)).toHaveCount(2);
  await expect(app.find(`question-row-${second.id}`)).toHaveCount(0);
});

test('7. Bookmarks', async ({ app }) => {
  await app.open();
  await app.startExam();
  await app.tap('bookmark', 'quit', 'tab-bookmarks');
  await expect(app.find(`question-row-${first.id}`)).toContainText('Exam 1 · Q1');
  await app.tap(`question-row-${first.id}`, 'bookmark', 'back');
  await expect(app.find('empty-state')).toBeVisible();
});

test('8. Statistics', async ({ app }) => {
  await app.open();
  await app.startExam(3);
  await app.answer(paper(3), at => at >= 15);
  await app.tap('home', 'tab-stats');
  await expect(app.find('score-point')).toHaveCount(1);
  await expect(app.find('score-graph')).toHaveAccessibleName(/Mock exam 3: 70%$/);
  await expect(app.find('topic-bars').getByTestId(/^bar-/)).toHaveText([
    'Theory0%',
    'Distribution0%',
    'Equipment38%',
    'Installation100%',
    'Inspection100%',
    'Law100%',
    'Wiring diagrams100%',
  ]);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('9. Offline', async ({ app, page, context }) => {
    await app.open();
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
      timeout: 200_000,
    });
    await context.setOffline(true);
    await page.reload();
    app.allowErrors(/not-precached/);
    await expect(page.evaluate(() => fetch('/not-precached.json'))).rejects.toThrow();

    await app.startExam(2);
    await app.answer(paper(2).slice(0, 30));
    await app.expectDrawn('figure');
    await app.tap('figure');
    await app.expectDrawn('zoomed');
    await app.tap('back', choiceOf(paper(2)[30], true));
    await expect(app.find('verdict')).toHaveText('○ Correct');
    await app.readOn('open-note');
    await expect(app.find('note')).toBeVisible();
  });
});

test('10. Reset', async ({ app, page }) => {
  await app.open();
  await app.startExam();
  await app.tap('bookmark', choiceOf(first, false), 'quit');
  await app.tap('tab-stats', 'open-settings', 'reset', 'dialog-confirm', 'dialog-confirm');
  await expectNothingRecorded(app);
  await page.reload();
  await expectNothingRecorded(app);
});

test('11. Faulty bank', async ({ app }) => {
  for (const bank of ['faulty', 'shapeless']) {
    await app.open(`bank=${bank}`);
    await expect(app.find('integrity-error')).toBeVisible();
    await expect(app.find('exam-card-1')).toHaveCount(0);
  }
});
