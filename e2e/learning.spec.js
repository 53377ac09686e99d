import { choiceOf, expect, paper, test } from './support/fixtures';
import { drawByHints } from './support/tour';

test.beforeEach(({ app }) => app.open());

test('a drill resumes as it was shown, ends on its mistakes, and leaves the exams’ counts alone', async ({
  app,
  page,
}) => {
  const openNote = () => app.tap('learn', 'skill-ohm-power-formulas');
  let mistakes = 0;
  async function guess(count) {
    for (let at = 0; at < count; at++) {
      await app.tap('choice-0');
      if ((await app.find('verdict').innerText()) === '× Wrong') mistakes++;
      await app.tap('next');
    }
  }

  await openNote();
  await app.tap('start-drill', 'bookmark');
  await guess(4);
  await expect(app.find('progress')).toHaveText('5 / 10');
  const shown = await app.find('stage').innerText();
  await page.reload();
  await openNote();
  await app.tap('resume');
  await expect(app.find('stage')).toHaveText(shown, { useInnerText: true });
  await guess(6);
  await expect(app.find('summary')).toHaveText(`${10 - mistakes} of 10 correct`);
  await expect(app.find(/^question-row-g/)).toHaveCount(mistakes);

  await app.tap('home');
  await expect(app.find(/^(review|bookmark)-count$/)).toHaveText(['0', '0']);
  await app.tap('tab-bookmarks');
  await expect(app.find(/^question-row-g/)).toHaveCount(1);
  await app.tap('tab-stats');
  await expect(app.find('drill-stats')).toContainText(`${10 - mistakes} of 10`);
  await expect(app.find('overall-accuracy')).toHaveCount(0);
  await app.tap('tab-review', 'start-review');
  await expect(app.find('progress')).toHaveText(`1 / ${mistakes}`);
});

test('a note and a similar question open over an exam without disturbing it', async ({ app }) => {
  await app.startExam();
  await app.tap(choiceOf(paper(1)[0], true), 'unsure');
  await app.readOn('open-note', 'start-drill', 'choice-0', 'quit', 'back');
  await expect(app.find('sheet-handle')).toHaveAttribute('aria-expanded', 'true');
  await expect(app.find('explanation').getByText('Your answer')).toBeInViewport();
  await app.tap('try-similar');
  await expect(app.find('progress')).toHaveText('1 / 1');
  await app.tap('choice-0', 'next');
  await expect(app.find('progress')).toHaveText('1 / 50');
  await app.tap('quit');
  await expect(app.find('exam-card-1')).toContainText('1/50');
  await expect(app.find('review-count')).toHaveText('0');
});

test('search finds notes and pictures, a question only once it is met, and says when nothing matches', async ({
  app,
}) => {
  const type = text => app.find('search-field').fill(text);
  await app.startExam();
  await app.tap('choice-0', 'quit', 'learn', 'open-search');
  await type('ﾒｶﾞｰ');
  await expect(app.find(/^(item-pic_insulation_tester|skill-insulation-tester)$/)).toHaveCount(2);
  await expect(app.find(/^question-row-/)).toHaveCount(0);
  await type('ごうせいていこう');
  await expect(app.find(/^question-row-/)).toHaveText([/Exam 1 · Q1$/]);
  await type('<b>%_');
  await expect(app.find('empty-state')).toContainText('Nothing matches "<b>%_"');
});

test('自分で描く names a wrong and a missing wire, and the finished circuit lights its lamp', async ({
  app,
  page,
}) => {
  await app.tap('learn', 'open-trainer', 'draw-1');
  for (const name of ['電源の N 端子', '電源の L 端子'])
    await page.getByRole('checkbox', { name }).tap();
  await expect(app.find('reply')).toContainText(/つなげない.*短絡/);
  await app.tap('check');
  await expect(app.find('reply')).toContainText(/接地側線.*がつながっていない/);

  await drawByHints(app);
  await app.tap('switch');
  await expect(app.find('reply')).toHaveText(/^On: /);
  await app.tap('switch');
  await expect(app.find('reply')).toHaveText('Everything is off.');
});
