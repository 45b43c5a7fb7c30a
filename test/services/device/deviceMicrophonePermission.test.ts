import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { deviceMicrophonePermission } from '../../../services/device/deviceMicrophonePermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

afterEach(() => jest.clearAllMocks());

describe.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
])('the system status %s', (systemStatus, expectedStatus) => {
  test(`is ${expectedStatus} after a check`, async () => {
    check.mockResolvedValueOnce(systemStatus);

    expect(await deviceMicrophonePermission.checkStatus()).toBe(expectedStatus);
  });

  test(`is ${expectedStatus} after a prompt`, async () => {
    request.mockResolvedValueOnce(systemStatus);

    expect(await deviceMicrophonePermission.requestAccess()).toBe(
      expectedStatus,
    );
  });
});

test.each([
  ['ios', 'ios.permission.MICROPHONE'],
  ['android', 'android.permission.RECORD_AUDIO'],
])('on %s, prompts for %s', async (platform, permission) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await deviceMicrophonePermission.requestAccess();

  expect(request).toHaveBeenCalledWith(permission);
});

test('does not prompt on a check', async () => {
  await deviceMicrophonePermission.checkStatus();

  expect(request).not.toHaveBeenCalled();
});

test("opens the app's page in the system settings", async () => {
  await deviceMicrophonePermission.openSystemSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});
