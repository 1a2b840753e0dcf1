import { screen } from '@testing-library/react-native';

import { DONE_VIEW_DURATION_MS } from '../../src/screens/BrewTimerScreen';
import { beginBrew } from '../brewActions';
import { getShadeLevel } from '../journalActions';
import { advanceTime, press, renderApp } from '../renderApp';

function renderOffline() {
  return renderApp({
    configureServices: ({ connectivity }) => connectivity.isConnected.mockResolvedValue(false),
  });
}

async function brewAndLog({ suspendApp }) {
  await beginBrew();
  await suspendApp(179_000);
  await advanceTime(1000);
  await advanceTime(DONE_VIEW_DURATION_MS);
  await press('Save');
}

describe('check 11: airplane mode', () => {
  it('opens a Learn article', async () => {
    await renderOffline();

    await press('Learn', 'tab');
    await press(/^Roasting/);
    await press(/^What heat does to a green bean/);

    expect(screen.getByText('In your cup')).toBeOnTheScreen();
  });

  it('runs and logs a whole brew without an error', async () => {
    await brewAndLog(await renderOffline());

    expect(getShadeLevel('January 23')).toBe(1);
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('sends no analytics event', async () => {
    const app = await renderOffline();

    await brewAndLog(app);

    expect(app.services.analyticsSink.sendEvents).not.toHaveBeenCalled();
  });
});
