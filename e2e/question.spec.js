import { choiceOf, expect, paper, test } from './support/fixtures';

const questions = paper(1);

for (const examNo of [1, 2, 3]) {
  test(`exam ${examNo} shows every figure and explanation, and ends on its Result`, async ({
    app,
  }) => {
    await app.open();
    await app.startExam(examNo);
    for (const question of paper(examNo)) {
      const isRight = question.number <= 29;
      if (question.stemImage) await app.expectDrawn('figure');
      if (question.choices[3].image) await app.expectDrawn('choice-3');
      await app.tap(choiceOf(question, isRight));
      await expect(app.find('verdict')).toHaveText(isRight ? '○ Correct' : '× Wrong');
      await expect(app.find('explanation')).toContainText('Remember');
      await expect(app.find('stage')).not.toContainText(/[{}]|\*\*/);
      if (question.explanationImage) await app.expectDrawn('explanation');
      if (question.wiring) {
        await app.readOn('open-steps', 'next', 'previous');
        await expect(app.find('step')).toHaveText(/Step 1 of [3-6]/);
        await app.tap('back');
      }
      await app.tap('next');
    }
    await expect(app.find('score')).toHaveText(/^29 \/ 50 58%Fail/);

    await app.page.reload();
    await app.tap(`exam-card-${examNo}`, 'past-result', 'review-wrong');
    await expect(app.find('progress')).toHaveText('1 / 21');
  });
}

test.describe('in an exam', () => {
  test.beforeEach(async ({ app }) => {
    await app.open();
    await app.startExam();
  });

  test('a double tap never answers or skips the following question', async ({ app }) => {
    for (const number of [2, 3]) {
      await app.doubleTap('choice-3');
      await app.doubleTap('next');
      await expect(app.find('progress')).toHaveText(`${number} / 50`);
      await expect(app.find('verdict')).toHaveCount(0);
    }
    await app.tap('quit');
    await expect(app.find('exam-card-1')).toContainText('2/50');
  });

  test('the sheet peeks below the choices, rises when dragged, and leaves Next in reach', async ({
    app,
  }) => {
    await app.tap(choiceOf(questions[0], false));
    await expect(app.find('sheet-handle')).toBeEnabled();
    const from = await app.centreOf('sheet-handle');
    await expect
      .poll(async () => (await app.find('choice-3').boundingBox()).y)
      .toBeLessThan(from.y - 60);
    await expect(app.find('explanation')).toHaveText(/^.Your answer.+Correct/);

    await app.slide([{ from, to: { x: from.x, y: 120 } }]);
    await expect(app.find('sheet-handle')).toHaveAttribute('aria-expanded', 'true');
    await app.tap('next');
    await expect(app.find('stem')).toBeInViewport();
  });

  test('the next question waits unseen and out of the keyboard’s reach, and its sheet starts afresh', async ({
    app,
    page,
  }) => {
    const waiting = page.getByText('Exam 1 · Q2');
    await expect(waiting).toBeAttached();
    await expect(waiting).toBeHidden();
    await expect(page.getByTestId('choice-0')).toHaveCount(1);
    for (let stop = 0; stop < 12; stop++) {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }

    await app.tap('choice-0');
    await app.readOn();
    await app.find('open-note').scrollIntoViewIfNeeded();
    await app.tap('next');
    await expect(waiting).toBeVisible();
    await expect(page.getByTestId('explanation')).toHaveCount(0);
    await app.tap('choice-0');
    await expect(app.find('sheet-handle')).toHaveAttribute('aria-expanded', 'false');
    await expect(app.find('explanation').getByText('Your answer')).toBeInViewport();
  });

  test('1 to 4 answer and Enter goes on', async ({ app, page }) => {
    await app.tap('bookmark');
    for (const key of ['Enter', '3', '1']) await page.keyboard.press(key);
    await expect(app.find('explanation')).toHaveText(/^ハYour answer/);
    await page.keyboard.press('Enter');
    await expect(app.find('progress')).toHaveText('2 / 50');
    await app.tap('quit');
    await expect(app.find('bookmark-count')).toHaveText('1');
  });

  test('starting anew asks first', async ({ app }) => {
    await app.tap('choice-0', 'quit', 'exam-card-1', 'start-new', 'dialog-cancel', 'resume');
    await expect(app.find('progress')).toHaveText('2 / 50');
    await app.tap('quit', 'exam-card-1', 'start-new', 'dialog-confirm');
    await expect(app.find('progress')).toHaveText('1 / 50');
  });

  test('Detail hides an unanswered key, and Try again counts without touching the exam', async ({
    app,
  }) => {
    const [first] = questions;
    await app.tap('bookmark', 'quit', 'tab-bookmarks', `question-row-${first.id}`);
    await expect(app.find('last-answer')).toHaveText('Not answered');
    await expect(app.find('explanation')).toHaveCount(0);
    await app.tap('reveal', 'try-again', choiceOf(first, false), 'next');
    await expect(app.find('last-answer')).toHaveText(/Last answer: .× Wrong/);

    await app.tap('back', 'practise-all', choiceOf(first, true), 'next');
    await expect(app.find('summary')).toHaveText('1 of 1 correct');
    await app.tap('home');
    await expect(app.find('exam-card-1')).toContainText('0/50Continue');
  });

  test('settings outlast a restart; a reset returns them to their defaults and can keep bookmarks', async ({
    app,
    page,
  }) => {
    await app.tap(
      'bookmark',
      'quit',
      'tab-stats',
      'open-settings',
      'text-size-1.3',
      'language-ja',
      'back',
    );
    await app.tap('tab-home', 'continue-1', 'quit');
    await expect(app.find('continue-1')).toBeVisible();
    await page.reload();
    await app.tap('continue-1', 'choice-0');
    await expect(app.find('next')).toHaveText('次へ');
    await expect(app.find('explanation').locator('[lang=ja][dir]').first()).toHaveCSS(
      'font-size',
      '19.5px',
    );

    await app.tap(
      'quit',
      'tab-stats',
      'open-settings',
      'reset',
      'keep-bookmarks',
      'dialog-confirm',
      'dialog-confirm',
      'tab-home',
    );
    await expect(app.find('exam-card-1')).toHaveText('Mock exam 1Best —0/50');
    await expect(app.find('bookmark-count')).toHaveText('1');
  });
});

test('the plan zooms by pinch, double tap and button, and a chosen zoom holds for the next question', async ({
  app,
}) => {
  const width = async () => Math.round((await app.find('zoomed').boundingBox()).width);
  await app.open();
  await app.tap('exam-card-1', 'start-timed', 'overview', 'cell-33', 'figure');
  await app.expectDrawn('zoomed');
  const { x, y } = await app.centreOf('zoom-area');
  expect(await width()).toBeGreaterThan(1200);

  await app.tap('zoom-fit');
  await expect.poll(width).toBe(390);
  await app.doubleTap('zoom-area');
  await expect.poll(width).toBe(780);
  await app.slide(
    [-1, 1].map(side => ({ from: { x: x + side * 60, y }, to: { x: x + side * 120, y } })),
  );
  await expect.poll(width).toBeGreaterThan(1000);

  const before = await app.find('zoomed').boundingBox();
  await app.slide([{ from: { x, y }, to: { x: x + 120, y } }]);
  await expect
    .poll(async () => (await app.find('zoomed').boundingBox()).x)
    .toBeGreaterThan(before.x + 60);

  await app.tap('zoom-fit', 'zoom-in', 'zoom-in', 'back', 'next', 'figure');
  await expect.poll(width).toBe(998);
});

test('grading lifts the choices above the sheet, but never the first out of view', async ({
  app,
}) => {
  const topOf = async id => (await app.find(id).boundingBox()).y;
  await app.open();
  await app.startExam();
  for (const question of questions) {
    await app.tap('choice-0');
    if (question.number % 8 === 2) {
      await expect(app.find('sheet-handle')).toBeEnabled();
      await expect
        .poll(async () => {
          const { y, height } = await app.find('choice-3').boundingBox();
          const margin = (await topOf('choice-0')) - (await topOf('stage'));
          return margin > 10 && (y + height < (await topOf('sheet-handle')) || margin < 14);
        }, question.id)
        .toBe(true);
    }
    await app.tap('next');
  }
});

test('picture choices sit two by two, and enlarge without answering', async ({ app }) => {
  await app.open();
  await app.startExam();
  await app.answer(questions.slice(0, 9));
  await app.tap('enlarge-2');
  await app.expectDrawn('zoomed');
  await app.tap('back');
  const [a, b, c] = await Promise.all([0, 1, 2].map(at => app.find(`choice-${at}`).boundingBox()));
  expect([b.y, c.x]).toEqual([a.y, a.x]);
  await expect(app.find('choice-2')).toBeEnabled();
});
