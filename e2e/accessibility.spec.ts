import AxeBuilder from '@axe-core/playwright';
import { buildSampleSeason } from '../dev/sampleSeason';
import { createJpeg } from '../test/support/images';
import { buildChange, TODAY } from '../test/support/records';
import { expectText, openSetting, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { SCREEN_FLOWS } from './support/screenFlows';

const LONG_NAME =
  'Società Cooperativa delle Guide Turistiche Riunite della Costa e delle Isole Nord'.slice(0, 80);
/** Longer than any entry animation, during which colours are still blending. */
const ANIMATION_MS = 300;

const DISPLAYS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  dark: { colorScheme: 'dark', viewport: { width: 320, height: 568 } },
};

/** Returns the function that checks the current screen, and saves its screenshot in test-results/. */
function createInspector(page, displayName, flowName) {
  let screenCount = 0;
  return async (screenName) => {
    await page.waitForTimeout(ANIMATION_MS);
    screenCount += 1;
    await page.screenshot({
      path: `test-results/screens/${displayName}/${flowName}-${String(screenCount).padStart(2, '0')}.png`,
    });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
    expect.soft(findings, screenName).toEqual([]);
  };
}

for (const [displayName, display] of Object.entries(DISPLAYS)) {
  test.describe(`axe, ${displayName}`, () => {
    test.use(display);

    for (const [flowName, visitScreens] of Object.entries(SCREEN_FLOWS)) {
      test(`finds nothing serious in ${flowName}`, async ({ page, openApp, user }) => {
        const hillColors = ['#3F7D4E', '#A1662F', '#556B8D', '#7A8B2E'];
        for (const [index, hillColor] of hillColors.entries()) {
          await user.backend.uploadPhoto(
            `photo-${index}`,
            new Blob([await createJpeg({ hillColor })]),
          );
        }
        await openApp([
          ...buildSampleSeason(TODAY),
          buildChange('operators', { name: LONG_NAME }),
          buildChange('tours', {
            id: 'long',
            title: LONG_NAME,
            meetingTime: '17:00',
            participants: 24,
            notes: LONG_NAME,
          }),
          buildChange('tours', { title: 'Private walk', date: '2027-07-02', payRate: 1_234_567 }),
          buildChange('tours', {
            title: 'School group',
            date: '2027-07-08',
            bookingStatus: 'tentative',
          }),
          buildChange('tours', { deleted: true, updatedAt: `${TODAY}T05:00:00.000Z` }),
          buildChange('commitments', { start: `${TODAY}T19:00`, end: `${TODAY}T20:00` }),
          ...hillColors.map((_, index) =>
            buildChange('photos', { id: `photo-${index}`, tourId: 'long' }),
          ),
        ]);
        await visitScreens(page, createInspector(page, displayName, flowName));
      });
    }

    test('finds nothing serious before sign-in or in an empty account', async ({
      page,
      openApp,
    }) => {
      const inspectScreen = createInspector(page, displayName, 'empty');
      await page.goto('/');
      await expectText(page, 'New to Guidetally?');
      await inspectScreen('sign in');
      await pressButton(page, 'Forgot password');
      await pressButton(page, 'Send code');
      await inspectScreen('forgot password');
      await openApp();
      for (const tab of ['Day', 'Week', 'Month', 'Earnings', 'Reviews and photos', 'Photos']) {
        await openTab(page, tab);
        await inspectScreen(tab);
      }
      await openSetting(page, 'Templates');
      await inspectScreen('templates');
    });
  });
}
