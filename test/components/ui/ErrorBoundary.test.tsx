import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../../src/components/ui/ErrorBoundary';
import { i18n } from '../../../src/i18n/i18n';
import { ServicesContext } from '../../../src/services/ServicesContext';
import { createFakeServices } from '../../fakes/fakeServices';

const Child = jest.fn();
const services = createFakeServices();

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  Child.mockImplementation(() => {
    throw new Error('Render failed');
  });
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ErrorBoundary>
          <Child />
        </ErrorBoundary>
      </I18nextProvider>
    </ServicesContext>,
  );
});

it('shows a message when a child throws', () => {
  expect(screen.getByRole('heading', { name: 'Something spilled' })).toBeOnTheScreen();
});

it('hides the splash screen', () => {
  expect(services.splashScreen.hideSplash).toHaveBeenCalled();
});

it('renders the child again on "Try again"', () => {
  Child.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
