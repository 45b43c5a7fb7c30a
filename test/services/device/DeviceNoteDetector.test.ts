import { DeviceNoteDetector } from '../../../services/device/DeviceNoteDetector';

// test/native/ runs this adapter against the compiled module.

test('rejects loadModel if the native module is missing', async () => {
  const detector = new DeviceNoteDetector(null, '');

  await expect(detector.loadModel()).rejects.toThrow('not registered');
});

test('loads again after a failed load', async () => {
  const loadModel = jest.fn().mockRejectedValueOnce(new Error('No memory'));
  const detector = new DeviceNoteDetector({ loadModel }, '');

  await Promise.allSettled([detector.loadModel()]);
  await detector.loadModel();

  expect(loadModel).toHaveBeenCalledTimes(2);
});
