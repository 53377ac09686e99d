import AxeBuilder from '@axe-core/playwright';
import { damage, makeNewer } from './support/databaseFile';
import { expect, test } from './support/fixtures';
import { layoutFaults } from './support/layoutFaults';
import { tour } from './support/tour';

const SMALL = { width: 320, height: 568 };

const DEVICES = {
  'light, Japanese': { locale: 'ja-JP', insets: { top: 59, bottom: 34 }, axe: true },
  'dark, English': { colorScheme: 'dark', axe: true },
  'small phone': { viewport: SMALL },
  'small phone, double text, Japanese': { viewport: SMALL, textScale: 2, locale: 'ja-JP' },
  'small phone, largest text, English': { viewport: SMALL, textScale: 3.571 },
  'landscape under a notch': {
    viewport: { width: 844, height: 390 },
    insets: { left: 59, right: 59, bottom: 21 },
    locale: 'ja-JP',
  },
  tablet: { viewport: { width: 1024, height: 1366 }, colorScheme: 'dark', locale: 'ja-JP' },
};

/** Past the tap shield and the sheet's slide. */
const SETTLING_MS = 500;

for (const [device, { insets = {}, textScale = 1, axe, ...options }] of Object.entries(DEVICES)) {
  test.describe(device, () => {
    test.use(options);

    test(`every screen is whole and in reach${axe ? ', and passes axe-core' : ''}`, async ({
      app,
      page,
      context,
    }) => {
      test.slow();
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await session.send('Page.setFontSizes', {
        fontSizes: { standard: Math.round(16 * textScale) },
      });

      let shots = 0;
      async function look(name) {
        await page.waitForTimeout(SETTLING_MS);
        if (process.env.SHOTS)
          await page.screenshot({
            path: `${process.env.SHOTS}/${device}/${100 + shots++} ${name}.png`,
          });
        const { violations = [] } = axe
          ? await new AxeBuilder({ page }).setLegacyMode().analyze()
          : {};
        const breaches = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect
          .soft([...(await page.evaluate(layoutFaults, insets)), ...breaches], name)
          .toEqual([]);
      }

      await app.open();
      await expect(app.find('advice')).toHaveCSS(
        'font-size',
        `${Number((14 * Math.min(textScale, 2.2)).toFixed(1))}px`,
      );
      await tour(app, look);

      app.allowErrors(/The course will not load/);
      await app.open('storage=failing&crash');
      await app.startExam();
      await app.tap('bookmark');
      await look('toast');
      await app.tap('quit', 'learn', 'open-book');
      await look('crash');
      await app.open('bank=faulty');
      await app.find('integrity-error').waitFor();
      await look('integrity error');

      await app.open('history=3000');
      await app.tap('tab-stats');
      await app.find('all-results').first().tap();
      await look('past results');
      for (const [fault, cause] of Object.entries({ newer: makeNewer, damaged: damage })) {
        await cause(page);
        await app.open();
        await app.find(`storage-${fault}`).waitFor();
        await look(`${fault} database`);
      }
      await app.tap('start-afresh');
      await look('starting afresh');
    });
  });
}
