import { screen } from '@testing-library/react-native';

import { shareUrl, supportEmail } from '../../../app.json';
import { getHeading } from '../../brewActions';
import { press } from '../../renderApp';
import { renderSettings } from '../../settingsActions';

it('shows the app version', async () => {
  await renderSettings();

  expect(getHeading('Stillpour 1.0.0')).toBeOnTheScreen();
});

it('lists each language under its own name', async () => {
  await renderSettings();

  await press('Language, System');

  const languageNames = /^(Español|Deutsch|Français|Português)$/;
  expect(screen.getAllByRole('radio', { name: languageNames })).toHaveLength(4);
});

it('says that nothing is sent where the app has no analytics sink', async () => {
  await renderSettings({ configureServices: services => (services.analyticsSink = null) });

  expect(screen.getByText(/^This version sends nothing/)).toBeOnTheScreen();
});

describe('a failed settings write', () => {
  const NOTICE = /^Your settings couldn’t be saved/;

  beforeEach(async () => {
    const { services } = await renderSettings();
    services.storage.setItem.mockRejectedValueOnce(new Error('Disk full'));
    await press('Ounces', 'radio');
  });

  it('shows a notice', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(NOTICE);
  });

  it('loses its notice after a write that succeeds', async () => {
    await press('Fahrenheit', 'radio');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});

describe('Report a problem', () => {
  it('opens a mail with the version, the encoded model and nothing else', async () => {
    const { services } = await renderSettings({
      configureServices: ({ deviceInfo }) => deviceInfo.getDeviceModel.mockReturnValue('S9+ & #1?'),
    });

    await press('Report a problem');

    expect(services.mailLink.openMailUrl).toHaveBeenCalledWith(
      `mailto:${supportEmail}?subject=Problem%20with%20Stillpour%201.0.0` +
        '&body=What%20happened%3F%0D%0A%0D%0A%0D%0AApp%20version%3A%201.0.0' +
        '%0D%0ADevice%3A%20S9%2B%20%26%20%231%3F',
    );
  });

  it('names the support address if no mail app opens', async () => {
    const { services } = await renderSettings();
    services.mailLink.openMailUrl.mockRejectedValue(new Error('No handler'));

    await press('Report a problem');

    expect(screen.getByText(`Write to ${supportEmail}`, { exact: false })).toBeOnTheScreen();
  });
});

describe('Share the app', () => {
  it('shares the link', async () => {
    const { services } = await renderSettings();

    await press('Share the app');

    expect(services.shareSheet.shareText).toHaveBeenCalledWith(expect.stringContaining(shareUrl));
  });

  it('shows no notice when the share sheet closes', async () => {
    await renderSettings();

    await press('Share the app');

    expect(screen.queryByRole('button', { name: 'OK' })).toBeNull();
  });

  it('shows the link if the share sheet fails', async () => {
    const { services } = await renderSettings();
    services.shareSheet.shareText.mockRejectedValue(new Error('No activity'));

    await press('Share the app');

    expect(screen.getByText(shareUrl, { exact: false })).toBeOnTheScreen();
  });
});
