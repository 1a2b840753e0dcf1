import { screen } from '@testing-library/react-native';

import { DRAINING_WINDOW_MS } from '../../../src/domain/drawdown';
import { DONE_VIEW_DURATION_MS } from '../../../src/screens/BrewTimerScreen';
import { createBrewAt, createFinishedBrew, createRunningBrew } from '../../fixtures/brews';
import { createEntry } from '../../fixtures/entries';
import { getField, openTimedForm, saveForm } from '../../logBrewActions';
import { advanceTime, press, renderApp } from '../../renderApp';

const DRAINING_PROMPT = 'Still draining? Tap when it ends';

describe('a timed brew', () => {
  it('is stored with the id and start time of the brew', async () => {
    const brew = createFinishedBrew();
    const { services } = await openTimedForm({ brew });

    expect(await saveForm(services)).toMatchObject([
      { id: brew.id, createdAt: new Date(brew.startedAt).toISOString() },
    ]);
  });

  it('is prefilled with the figures at the tap on Stop', async () => {
    const { services } = await renderApp({ brew: createBrewAt(50) });

    await press('Stop');
    await press('Log this brew');

    expect(await saveForm(services)).toMatchObject([{ waterG: 100, totalSec: 50 }]);
  });

  it('is prefilled with the last beans', async () => {
    await openTimedForm({ entries: [createEntry({ beanName: 'Guji natural' })] });

    expect(getField('Beans')).toHaveDisplayValue('Guji natural');
  });

  it('lands on the day of its start when it crosses midnight', async () => {
    const startedAt = new Date(2027, 0, 31, 23, 58).getTime();
    await renderApp({ brew: createRunningBrew({ startedAt }), nowMs: startedAt + 180_000 });
    await advanceTime(DONE_VIEW_DURATION_MS);

    await press('Save');

    expect(screen.getByRole('button', { name: 'Sunday, January 31, 2027, 1 brew' })).toBeSelected();
  });

  it('is no longer offered on Home once saved', async () => {
    await openTimedForm();

    await press('Save');
    await press('Brew', 'tab');

    expect(screen.queryByText('Log it?')).not.toBeOnTheScreen();
  });
});

describe('"Still draining?"', () => {
  it('shows the running total time', async () => {
    await openTimedForm();

    await advanceTime(12_000);

    expect(screen.getByRole('button', { name: DRAINING_PROMPT })).toHaveTextContent(/3:12$/);
  });

  it('stores the time of the tap as measured', async () => {
    const { services } = await openTimedForm();
    await advanceTime(12_000);

    await press(DRAINING_PROMPT);
    await advanceTime(5000);

    expect(await saveForm(services)).toMatchObject([{ totalSec: 192, isTimeMeasured: true }]);
  });

  it('leaves the time of a brew with a skipped step unmeasured', async () => {
    const { services } = await openTimedForm({
      brew: { ...createFinishedBrew(), skippedTotalMs: 5000 },
    });

    await press(DRAINING_PROMPT);

    expect(await saveForm(services)).toMatchObject([{ isTimeMeasured: false }]);
  });

  it('keeps the screen on', async () => {
    const { services } = await openTimedForm();

    expect(services.wakeLock.acquireLock).toHaveBeenCalledTimes(1);
  });

  it('confirms the new time', async () => {
    await openTimedForm();
    await advanceTime(12_000);

    await press(DRAINING_PROMPT);

    expect(screen.getByRole('status')).toHaveTextContent(/^Total time updated.*3:12$/);
  });

  it('leaves the time unmeasured when ignored', async () => {
    const { services } = await openTimedForm();
    await advanceTime(12_000);

    expect(await saveForm(services)).toMatchObject([{ totalSec: 180, isTimeMeasured: false }]);
  });

  it('disappears after three minutes', async () => {
    const { suspendApp } = await openTimedForm();

    await suspendApp(DRAINING_WINDOW_MS);
    await advanceTime(1000);

    expect(screen.queryByText(DRAINING_PROMPT)).not.toBeOnTheScreen();
  });
});
