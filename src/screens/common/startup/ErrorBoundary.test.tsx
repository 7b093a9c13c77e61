import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../../i18n/createI18n';
import { ErrorBoundary } from './ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

function renderFailingScreen() {
  const fixture = { shouldThrow: true, reportError: jest.fn() };
  function FailingScreen() {
    if (fixture.shouldThrow) {
      throw RENDER_ERROR;
    }
    return <Text>Today</Text>;
  }
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ErrorBoundary crashReporter={fixture}>
          <FailingScreen />
        </ErrorBoundary>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

test('reports a rendering error', () => {
  const { reportError } = renderFailingScreen();

  expect(reportError.mock.calls).toEqual([[RENDER_ERROR]]);
});

test('mounts the app again on request', () => {
  const fixture = renderFailingScreen();
  fixture.shouldThrow = false;

  fireEvent.press(screen.getByText('Back to the start'));

  expect(screen.getByText('Today')).toBeOnTheScreen();
});
