import { createRandom } from '../src/modules/random';
import { candidateOn } from './support/candidate';
import { damage, databaseBytes, inspectDatabase, makeNewer } from './support/databaseFile';
import { choiceOf, expect, paper, test } from './support/fixtures';

const KILLS = Number(process.env.KILLS ?? 4);
const questions = paper(1);

/** Answers as fast as the app allows, so that a kill often falls within a write. */
function answerWithoutPause() {
  const control = id => document.querySelector(`[data-testid=${id}]`);
  setInterval(() => {
    if (!control('progress')) return;
    window.reached(parseInt(control('progress').textContent, 10));
    control(control('verdict') ? 'next' : 'choice-1').click();
  }, 4);
}

test(`no answer that was moved past is lost in ${KILLS} kills at random moments`, async ({
  launch,
}) => {
  test.setTimeout(KILLS * 60_000);
  const random = createRandom(KILLS);
  let movedPast = 0;
  for (let kill = 0; kill <= KILLS; kill++) {
    const app = await launch();
    await app.open();
    await expect(app.find('exam-card-1')).toBeVisible();
    const rows = await inspectDatabase(app.page);
    const [[saved]] = rows('SELECT count(*) FROM Answer');
    expect(rows('PRAGMA integrity_check')).toEqual([['ok']]);
    expect(saved).toBeGreaterThanOrEqual(movedPast);
    expect(
      rows(
        'SELECT total(timesAnswered) FROM QuestionStatus UNION ALL SELECT total(currentIndex) FROM Session',
      ),
    ).toEqual([[saved], [saved]]);

    const inEarlierSittings = saved - (saved % 50);
    await app.page.exposeFunction(
      'reached',
      number => (movedPast = inEarlierSittings + number - 1),
    );
    await app.open();
    await app.tap(
      'exam-card-1',
      rows(`SELECT 1 FROM Session WHERE status = 'in_progress'`).length ? 'resume' : 'start-new',
    );
    await expect(app.find('progress')).toHaveText(`${(saved % 50) + 1} / 50`);
    await app.page.evaluate(answerWithoutPause);
    await app.page.waitForTimeout(random.int(50, 900));
    await app.kill();
  }
  expect(movedPast).toBeGreaterThan(0);
});

/** An answer takes some 45 writes: first to the journal, then to the database itself. */
for (const writes of [0, 10, 34]) {
  test(`a disk that fills after ${writes} writes shows the toast, the exam goes on, and all is saved once there is room`, async ({
    app,
    page,
  }) => {
    const leaveRoomFor = count =>
      page.workers()[0].evaluate(left => {
        const { prototype } = globalThis.FileSystemSyncAccessHandle;
        const write = (globalThis.realWrite ??= prototype.write);
        prototype.write = function (...parts) {
          if (left-- <= 0) throw new DOMException('No space', 'QuotaExceededError');
          return write.apply(this, parts);
        };
      }, count);

    await app.open();
    await app.startExam();
    await app.answer(questions.slice(0, 2));
    await expect(app.find('progress')).toHaveText('3 / 50');
    app.allowErrors(/No space/);
    await leaveRoomFor(writes);
    await app.answer(questions.slice(2, 5), () => false);
    await expect(app.find('toast')).toContainText('progress could not be saved');
    await leaveRoomFor(Infinity);
    await app.answer(questions.slice(5, 8));
    await expect(app.find('toast')).toHaveCount(0);

    await page.reload();
    await expect(app.find('exam-card-1')).toContainText('8/50');
    await expect(app.find('review-count')).toHaveText('3');
  });
}

test('a slow write holds up no verdict, shows the toast, and counts once', async ({
  app,
  page,
}) => {
  await app.open('storage=slow');
  await app.startExam();
  await app.tap(choiceOf(questions[0], true));
  await expect(app.find('verdict')).toBeVisible();
  await expect(app.find('toast')).toBeVisible();
  await page.evaluate(() => (window.standIns.storage = null));
  await app.tap('next');
  await app.answer([questions[1]], () => false);
  await expect(app.find('toast')).toHaveCount(0);

  await page.reload();
  await app.tap('tab-stats');
  await expect(page.getByText('1 of 2 correct')).toBeVisible();
});

async function answerOne(app) {
  await app.open();
  await app.startExam();
  await app.tap('choice-0', 'quit');
  await expect(app.find('exam-card-1')).toContainText('1/50');
}

test('a damaged database is named, and replaced only after a confirmation', async ({
  app,
  page,
}) => {
  await answerOne(app);
  const bytes = await damage(page);
  await app.open();
  await app.tap('retry', 'start-afresh', 'dialog-cancel');
  await expect(app.find('storage-damaged')).toContainText('damaged');
  expect(await databaseBytes(page)).toEqual(bytes);

  await app.open();
  await app.tap('start-afresh', 'dialog-confirm');
  await expect(app.find('exam-card-1')).toContainText('0/50');
  await answerOne(app);
});

test('a database from a newer app is named and left untouched', async ({ app, page }) => {
  await answerOne(app);
  const bytes = await makeNewer(page);
  await app.open();
  await app.tap('retry');
  await expect(app.find('storage-newer')).toContainText('newer version');
  await expect(app.find('start-afresh')).toHaveCount(0);
  expect(await databaseBytes(page)).toEqual(bytes);
});

test('a second tab is told so, and works once the first has closed', async ({
  app,
  page,
  context,
}) => {
  await answerOne(app);
  const second = candidateOn(await context.newPage());
  await second.open();
  await expect(second.find('storage-inUse')).toContainText('another tab');
  await app.tap('continue-1', 'choice-0', 'quit');
  await expect(app.find('exam-card-1')).toContainText('2/50');

  await page.close();
  await expect(async () => {
    await second.tap('retry');
    await expect(second.find('exam-card-1')).toContainText('2/50');
  }).toPass();
});

test('a newer bank that drops questions of an unfinished exam breaks no screen', async ({
  app,
}) => {
  await app.open('drop=none');
  await app.startExam();
  await app.tap('bookmark');
  await app.answer(questions.slice(0, 2), () => false);
  await expect(app.find('progress')).toHaveText('3 / 50');

  const kept = [questions[1], questions[3]];
  await app.open(questions.flatMap(one => (kept.includes(one) ? [] : `drop=${one.id}`)).join('&'));
  await expect(app.find('review-count')).toHaveText('1');
  await expect(app.find('bookmark-count')).toHaveText('0');
  await app.tap('tab-bookmarks', 'tab-review', 'tab-stats');
  await expect(app.find('questions-met')).toContainText('1 / 150');
  await app.tap('tab-home', 'continue-1');
  await app.answer([questions[3]]);
  await expect(app.find('score')).toHaveText(/^1 \/ 50/);
});

test('a crash in one screen leaves a way back to Home', async ({ app }) => {
  app.allowErrors(/The course will not load/);
  await app.open('crash');
  await app.startExam();
  await app.tap('choice-0');
  await app.readOn('open-note');
  await expect(app.find('crashed')).toBeVisible();
  await app.tap('home');
  await expect(app.find('exam-card-1')).toContainText('1/50');
  await app.tap('todays-study', 'home', 'continue-1');
  await expect(app.find('progress')).toHaveText('2 / 50');
});
