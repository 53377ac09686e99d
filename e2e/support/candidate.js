import { expect } from '@playwright/test';

const bank = require('../../assets/bank/questions.json');

export const paper = examNo => bank.questions.filter(question => question.examNo === examNo);

export const choiceOf = ({ choices, correct }, isRight) =>
  `choice-${choices.findIndex(({ label }) => (label === correct) === isRight)}`;

/** What a candidate can see and do on a page. */
export function candidateOn(page) {
  const find = id => page.getByTestId(id).and(page.locator(':not([aria-hidden=true] *):visible'));

  async function tap(...ids) {
    for (const id of ids) await find(id).tap();
  }

  async function centreOf(id) {
    await find(id).tap({ trial: true });
    const { x, y, width, height } = await find(id).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  }

  return {
    page,
    find,
    tap,
    centreOf,
    /** With a query, the dev entry point and its stand-ins; without, the production build. */
    open: query =>
      page.goto(query ? `${process.env.STAND_INS_URL}/?${query}` : process.env.RELEASE_URL),
    startExam: (examNo = 1) => tap(`exam-card-${examNo}`, 'start-new'),

    /** Answers each question in turn and goes on. */
    async answer(questions, isRight = () => true) {
      for (const [at, question] of questions.entries())
        await tap(choiceOf(question, isRight(at)), 'next');
    },

    /** Raises the sheet, unless the explanation is in the page, then taps what is in it. */
    async readOn(...ids) {
      await find('explanation').waitFor();
      await expect(find('sheet-handle').and(page.locator(':disabled'))).toHaveCount(0);
      const peeking = find('sheet-handle').and(page.locator('[aria-expanded=false]'));
      if (await peeking.count()) await tap('sheet-handle');
      await expect(peeking).toHaveCount(0);
      await tap(...ids);
    },

    /** Two taps on one spot, whatever has come to lie there by the second. */
    async doubleTap(id) {
      const { x, y } = await centreOf(id);
      await page.touchscreen.tap(x, y);
      await page.touchscreen.tap(x, y);
    },

    /** Moves each finger from its `from` to its `to` in small steps. */
    async slide(fingers, steps = 15) {
      const session = await page.context().newCDPSession(page);
      const touch = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints });
      const along = share =>
        fingers.map(({ from, to }) => ({
          x: from.x + (to.x - from.x) * share,
          y: from.y + (to.y - from.y) * share,
        }));
      await touch('touchStart', along(0));
      for (let step = 1; step <= steps; step++) await touch('touchMove', along(step / steps));
      // Resting before lifting starts no fling, which would swallow the next tap.
      await page.waitForTimeout(150);
      await touch('touchEnd', []);
      await session.detach();
    },

    /** Every picture within has really been decoded, and stands at its own proportions. */
    expectDrawn: id =>
      expect
        .poll(() =>
          find(id)
            .locator('img')
            .evaluateAll(
              images =>
                images.length > 0 &&
                images.every(
                  image =>
                    Math.abs(
                      (image.naturalWidth * image.height) / (image.naturalHeight * image.width) - 1,
                    ) < 0.03,
                ),
            ),
        )
        .toBe(true),
  };
}
