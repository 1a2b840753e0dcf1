import { screen } from '@testing-library/react-native';

import { createBrewAt, getHeading } from '../../brewActions';
import { advanceTime, press, renderApp } from '../../renderApp';

describe('finish', () => {
  it('shows Done when the control is tapped on the last step', async () => {
    await renderApp({ brew: createBrewAt(162) });

    await press('Done');

    expect(screen.getByLabelText('Time, 2:42')).toBeOnTheScreen();
  });

  it('shows Done when the time runs out', async () => {
    await renderApp({ brew: createBrewAt(179) });

    await advanceTime(1000);

    expect(getHeading('Done')).toBeOnTheScreen();
  });

  it('opens Log Brew 2 s after Done', async () => {
    await renderApp({ brew: createBrewAt(162) });
    await press('Done');

    await advanceTime(2000);

    expect(getHeading('Log brew')).toBeOnTheScreen();
  });
});
