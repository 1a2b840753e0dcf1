import { screen } from '@testing-library/react-native';

import { beginBrew, getHeading } from '../../brewActions';
import { hangForever } from '../../fakes/faults';
import { createBrewAt } from '../../fixtures/brews';
import { advanceTime, press, renderApp } from '../../renderApp';

describe('count-in', () => {
  beforeEach(async () => {
    await renderApp();
    await press(/^Cone dripper,/);
    await press(/^One-cup five pours,/);
    await press('Start brew');
  });

  it('is running after three taps from launch', async () => {
    await advanceTime(2000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('3 until you start');
  });

  it('starts the first step on Skip', async () => {
    await press('Skip');

    expect(screen.getByRole('timer')).toHaveAccessibleName('0:10 to reach 50 g');
  });

  it('discards the brew on Stop without asking', async () => {
    await press('Stop');
    await press('Start brew');

    expect(getHeading('Get ready')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('holds the count-in of the first brew until the prompt is answered', async () => {
    let answerPrompt;
    const { services } = await renderApp();
    services.stepAlerts.requestPermission.mockReturnValue(
      new Promise(resolve => (answerPrompt = resolve)),
    );
    await beginBrew();

    answerPrompt('granted');
    await advanceTime(0);
    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('4 until you start');
  });

  it('can be resumed when the prompt never answers', async () => {
    const { services } = await renderApp();
    services.stepAlerts.requestPermission.mockImplementation(hangForever);
    await press('Start One-cup five pours');

    await press('Resume');

    expect(getHeading('Get ready')).toBeOnTheScreen();
  });

  it('starts when the prompt rejects', async () => {
    const { services } = await renderApp();
    services.stepAlerts.requestPermission.mockRejectedValue(new Error('Service unavailable'));

    await press('Start One-cup five pours');

    expect(getHeading('Get ready')).toBeOnTheScreen();
  });

  it('is requested for the first brew only', async () => {
    const { services } = await renderApp();
    await press('Start One-cup five pours');
    await press('Stop');

    await press('Start One-cup five pours');

    expect(services.stepAlerts.requestPermission).toHaveBeenCalledTimes(1);
  });

  it.each(['denied', 'exactAlarmDenied'] as const)(
    'opens the system settings from the hint when %s',
    async status => {
      const { services } = await renderApp({
        brew: createBrewAt(5),
        configureServices: ({ stepAlerts }) => (stepAlerts.permissionStatus = status),
      });

      await press(/Turn on$/);

      expect(services.stepAlerts.openPermissionSettings).toHaveBeenCalledTimes(1);
    },
  );

  it('shows no hint when granted', async () => {
    await renderApp({ brew: createBrewAt(5) });

    expect(screen.queryByText(/^Alerts are off/)).not.toBeOnTheScreen();
  });
});
