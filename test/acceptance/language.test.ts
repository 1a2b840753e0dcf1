import { screen } from '@testing-library/react-native';

import { LANGUAGES } from '../../src/domain/settings';
import { getHeading } from '../brewActions';
import { press, renderApp, typeText } from '../renderApp';
import { renderSettings } from '../settingsActions';

const GREETINGS = {
  en: 'Good morning',
  es: 'Buenos días',
  de: 'Guten Morgen',
  fr: 'Bonjour',
  pt: 'Bom dia',
};

function setDeviceLanguage({ deviceInfo }, languageTag: string) {
  deviceInfo.getLocale.mockReturnValue({
    languageTags: [languageTag],
    regionCode: 'US',
    uses24HourClock: true,
  });
}

describe('check 10: choosing German', () => {
  beforeEach(async () => {
    await renderSettings();
    await press(/^Language/);
    await press('Deutsch', 'radio');
    await press('Zurück');
  });

  it('shows Home in German without a restart', () => {
    expect(getHeading('Guten Morgen')).toBeOnTheScreen();
    expect(screen.getByText('Samstag, 23. Januar')).toBeOnTheScreen();
  });

  it('shows the recipes in German', async () => {
    await press(/^Kegel-Dripper,/);

    expect(screen.getByText('Klassiker in zwei Aufgüssen')).toBeOnTheScreen();
  });

  it('shows the glossary in German', async () => {
    await press('Wissen', 'tab');
    await press(/^Glossar/);
    await typeText('Begriffe suchen', 'saure');

    expect(screen.getByText('Säure')).toBeOnTheScreen();
  });
});

describe('the system language', () => {
  it.each(LANGUAGES)('applies at launch when it is %s', async language => {
    await renderApp({ configureServices: services => setDeviceLanguage(services, language) });

    expect(getHeading(GREETINGS[language])).toBeOnTheScreen();
  });

  it('applies on a return to the foreground after it has changed', async () => {
    const { services, suspendApp } = await renderApp();

    setDeviceLanguage(services, 'pt-BR');
    await suspendApp(1000);

    expect(getHeading('Bom dia')).toBeOnTheScreen();
  });
});
