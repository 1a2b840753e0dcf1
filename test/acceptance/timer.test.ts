import { screen } from '@testing-library/react-native';

import { beginBrew, getHeading, openRecipe } from '../brewActions';
import { normalizeSpaces } from '../fixtures/localization';
import { advanceTime, press, renderApp, typeText } from '../renderApp';

function listTexts(pattern: RegExp) {
  return screen.getAllByText(pattern).map(element => normalizeSpaces(element.props.children));
}

describe('check 2: doubling the dose', () => {
  beforeEach(async () => {
    await renderApp();
    await openRecipe();
  });

  it('doubles the water', async () => {
    await typeText('Dose', '30');

    expect(screen.getByLabelText('Water, 500 g')).toBeOnTheScreen();
  });

  it('doubles every pour target', async () => {
    await typeText('Dose', '30');

    expect(listTexts(/^Pour to/)).toEqual(
      [100, 200, 300, 400, 500].map(targetG => `Pour to ${targetG} g`),
    );
  });

  it('keeps the step times', async () => {
    const expectedTimes = listTexts(/^(\d:\d\d|\d+ s)$/);

    await typeText('Dose', '30');

    expect(listTexts(/^(\d:\d\d|\d+ s)$/)).toEqual(expectedTimes);
  });
});

describe('check 3: locking the phone for 40 s', () => {
  it('shows the step for 40 s on unlock', async () => {
    const { suspendApp } = await renderApp();
    await beginBrew();

    await suspendApp(40_000);

    expect(screen.getByText('Step 3 of 12')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveAccessibleName('0:05 until the next pour');
  });

  it('has already given the Lock Screen the step for 40 s', async () => {
    const { services } = await renderApp();
    await beginBrew();

    const [firstTimeline] = services.liveActivity.syncActivity.mock.calls.find(
      ([timeline]) => timeline.pausedAtMs === null,
    );
    const stepAt40Sec = firstTimeline.steps.find(step => step.endsAtMs > Date.now() + 40_000);

    expect(stepAt40Sec).toMatchObject({ title: 'Wait', endsAtMs: Date.now() + 45_000 });
  });
});

describe('check 4: pausing for 20 s', () => {
  it('resumes with the same remaining time', async () => {
    await renderApp();
    await beginBrew();
    await advanceTime(3000);

    await press('Pause');
    await advanceTime(20_000);
    await press('Resume');

    expect(screen.getByRole('timer')).toHaveAccessibleName('0:07 to reach 50 g');
  });
});

describe('check 12: notifications denied', () => {
  beforeEach(async () => {
    await renderApp({
      configureServices: ({ stepAlerts }) => (stepAlerts.permissionStatus = 'denied'),
    });
    await beginBrew();
  });

  it('runs the timer in the foreground', async () => {
    await advanceTime(10_000);

    expect(getHeading('Swirl gently')).toBeOnTheScreen();
  });

  it('shows the permission hint', () => {
    expect(screen.getByText('Alerts are off. Keep the app open.')).toBeOnTheScreen();
  });
});
