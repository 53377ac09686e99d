import { choiceOf, expect, paper, test } from './support/fixtures';

const HOUR = 3_600_000;
const [first, second, third] = paper(2);

const moveClock = (page, how, milliseconds) =>
  page.evaluate(([method, amount]) => window.standIns.clock[method](amount), [how, milliseconds]);

test('Home shows one next step, the three exams and the way to Learn without scrolling', async ({
  app,
}) => {
  await app.open();
  for (const id of ['todays-study', 'exam-card-3', 'learn'])
    await expect(app.find(id)).toBeInViewport({ ratio: 1 });
});

test('a timed sitting keeps changed marks and flags through a kill, and warns of blanks', async ({
  launch,
}) => {
  const before = await launch();
  await before.open();
  await before.tap(
    'exam-card-2',
    'start-timed',
    choiceOf(first, false),
    choiceOf(first, true),
    'next',
    'flag',
    'next',
  );
  await before.tap(choiceOf(third, false), 'previous');
  await before.centreOf('next');
  await expect(before.find('verdict')).toHaveCount(0);
  await before.kill();

  const app = await launch();
  await app.open();
  await expect(app.find('exam-card-2')).toContainText('2/50');
  await expect(app.find('review-count')).toHaveText('0');
  await app.tap('continue-2', 'overview');
  await expect(app.find('cell-1')).toHaveAccessibleName(`Question 1, ${first.correct}`);
  await expect(app.find('cell-2')).toHaveAccessibleName('Question 2, blank, flagged');
  await app.doubleTap('cell-38');
  await app.tap('hand-in');
  await expect(app.page.getByText('48 questions blank')).toBeVisible();
  await app.tap('dialog-confirm');
  await expect(app.find('score')).toHaveText(/^1 \/ 50/);
  await expect(app.find(`question-row-${second.id}`)).toBeVisible();
  await app.tap('home');
  await expect(app.find('exam-card-2')).toContainText('Best 1/50');
  await expect(app.find('review-count')).toHaveText('1');
  await app.kill();
});

test('the exam clock ignores the device’s time, stops while away, survives a restart and hands in at zero', async ({
  app,
  page,
}) => {
  const expectMinutes = range =>
    expect(app.find('time-left')).toHaveText(new RegExp(`^(${range}):`));
  await app.open('clock');
  await app.tap('exam-card-2', 'start-timed', choiceOf(first, true));
  await moveClock(page, 'set', 5 * HOUR);
  await moveClock(page, 'pass', HOUR);
  await expectMinutes('59|58');

  await app.tap('quit');
  await expect(app.find('continue-2')).toBeVisible();
  await moveClock(page, 'pass', 9 * HOUR);
  await page.reload();
  await app.tap('continue-2');
  await expectMinutes('59|58');
  await moveClock(page, 'pass', HOUR);
  await expect(app.find('toast')).toContainText('Time is up');
  await expect(app.find('time-taken')).toContainText('120 min 0 s');
});

test('a fresh paper has 50 questions with a plan, and its score stands apart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('learn', 'open-trial', 'start-timed', 'choice-0', 'overview', 'cell-31');
  await expect(app.find('stem')).toContainText('①');
  await app.expectDrawn('figure');
  await app.tap('figure', 'plan-board', 'back', 'hand-in', 'dialog-confirm', 'home');
  await expect(app.find(/^exam-card-/)).toHaveText(
    [1, 2, 3].map(number => `Mock exam ${number}Best —0/50`),
  );
  await app.tap('tab-stats');
  await expect(app.find('score-graph')).toHaveAccessibleName(/Level check/);
  await expect(page.getByText('Mock exam scores')).toHaveCount(0);
});

test('the exam date counts down over midnight, and asks for a new one once it has passed', async ({
  app,
  page,
}) => {
  await app.open('clock');
  await app.tap('exam-date', 'next-month');
  await app.find(/^day-.*-28$/).tap();
  await app.tap('save-date', 'todays-study');
  await expect(app.find('note')).toBeVisible();
  await app.tap('next', 'choice-0', 'quit');
  await expect(app.find('todays-count')).toHaveText(/^1 done/);
  const days = parseInt(await app.find('exam-date').innerText(), 10);

  const returnAfter = async hours => {
    await moveClock(page, 'pass', hours * HOUR);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };
  await returnAfter(24);
  await expect(app.find('exam-date')).toHaveText(`${days - 1} days to go`);
  await expect(app.find('todays-count')).toHaveText(/^0 done/);
  await returnAfter(24 * days);
  await expect(app.find('advice')).toContainText('has passed');
});

test('the forecast waits for evidence, then follows the candidate’s ability', async ({ app }) => {
  await app.open('history=10');
  await app.tap('tab-stats');
  await expect(app.find('forecast-pending')).toBeVisible();

  for (const [accuracy, outlook] of [
    [0.3, 'not yet likely'],
    [0.98, 'likely to clear'],
  ]) {
    await app.open(`history=1500&accuracy=${accuracy}`);
    await app.tap('tab-stats');
    await expect(app.find('forecast')).toContainText(outlook);
  }
  await app.find('gain').nth(2).tap();
  await expect(app.find(/^(start-drill|resume)$/)).toBeVisible();
});
