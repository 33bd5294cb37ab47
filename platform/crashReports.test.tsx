import {TurboModuleRegistry} from 'react-native';
import {reportFault, startCrashReports} from './crashReports';

const mockLoaded = jest.fn();
const mockLibrary = {
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
};
jest.mock('@react-native-firebase/crashlytics', () => {
  mockLoaded();
  return mockLibrary;
});

afterEach(() => jest.restoreAllMocks());

test('a build without Firebase never loads the library, and logs faults', () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const fault = new Error('lost');
  startCrashReports();
  reportFault(fault);
  expect(mockLoaded).not.toHaveBeenCalled();
  expect(logged).toHaveBeenCalledWith(fault);
});

test('a build with Firebase records anything thrown as an error', () => {
  const linked = {NativeRNFBTurboCrashlytics: {}};
  jest
    .spyOn(TurboModuleRegistry, 'get')
    .mockImplementation(name => linked[name]);
  reportFault('lost');
  expect(mockLibrary.recordError).toHaveBeenCalledWith(
    'instance',
    new Error('lost'),
  );
});
