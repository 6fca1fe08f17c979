import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ErrorBoundary } from '../src/components/account/ErrorBoundary';
import '../src/services/i18n';

const TOKEN = 'k3J9x_Qw7-Lm2Zp8Vb4Nc6Rt1Yh5Ug0Sd9Fa3Ei7Oo2';

/** Loads the service afresh, in a build with or without Firebase's native module. */
function loadReports(crashlytics) {
  let reports;
  jest.isolateModules(() => {
    const { TurboModuleRegistry } = require('react-native');
    jest
      .spyOn(TurboModuleRegistry, 'get')
      .mockImplementation((name) => (crashlytics && name === 'NativeRNFBTurboApp' ? {} : null));
    if (crashlytics)
      jest.doMock('@react-native-firebase/crashlytics', () => ({
        getCrashlytics: () => 'instance',
        ...crashlytics,
      }));
    reports = require('../src/services/crashReports');
  });
  return reports;
}

afterEach(() => jest.restoreAllMocks());

it('runs without Firebase, whose import would throw', () => {
  expect(() => loadReports().reportError(new Error('oops'))).not.toThrow();
});

it('sends non-fatal errors and crashes without pictures or tokens', () => {
  const [recordError, uncaught] = [jest.fn(), jest.fn()];
  ErrorUtils.setGlobalHandler(uncaught);
  const { reportError } = loadReports({ recordError });
  const error = new TypeError(
    `Bearer ${TOKEN} at file:///photos/me.jpg, /media/1234 data:image/png;base64,AAAA`,
  );

  reportError(error);
  ErrorUtils.getGlobalHandler()(error, true);

  for (const sent of [recordError.mock.calls[0][1], uncaught.mock.calls[0][0]]) {
    expect(sent).toMatchObject({
      name: 'TypeError',
      message: 'Bearer [removed] at [removed] [removed] [removed]',
    });
    expect(sent.stack).toContain('crashReports.test');
    expect(sent.stack).not.toContain(TOKEN);
  }
});

it('drops a report that cannot be made', () => {
  const recordError = jest.fn(() => {
    throw new Error('unreachable');
  });
  loadReports({ recordError }).reportError('oops');
  expect(recordError).toHaveBeenCalledTimes(1);
});

it('offers a way back after a screen crashes', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Flaky() {
    if (isBroken) throw new Error('broken screen');
    return <Text>Working</Text>;
  }
  render(
    <ErrorBoundary>
      <Flaky />
    </ErrorBoundary>,
  );
  isBroken = false;
  fireEvent.press(screen.getByText('Back to the app'));
  expect(screen.getByText('Working')).toBeTruthy();
});
