import { getVisibleText, pressButton } from '../support/actions';
import { createDemoCenter } from '../support/api';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { enterPin, enterSentCode, submitIdentifier } from '../support/sign-in';

const CASES = [
  { side: 'parent', name: 'Karin Lindqvist', biometryType: 'faceId' },
  { side: 'staff', name: 'Tomas Rivera', biometryType: 'generic' },
];

for (const { side, name, biometryType } of CASES) {
  test(`${side} onboarding`, async ({ openDevice }) => {
    const { identifier } = (await createDemoCenter()).accounts[name];
    const page = await openDevice();
    await page.goto(`/?banners=off&biometrics=${biometryType}`);
    await submitIdentifier(page, identifier);
    await enterSentCode(page, identifier);
    await enterPin(page);
    await getVisibleText(page, 'No marketing, ever.').waitFor();
    await captureScreen(page, `onboarding/${side}-notifications`);
    await pressButton(page, 'Turn on notifications');
    await getVisibleText(page, 'Unlock with').waitFor();
    await captureScreen(page, `onboarding/${side}-biometrics`);
  });
}
