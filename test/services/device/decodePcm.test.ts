import fc from 'fast-check';
import { decodePcm } from '../../../services/device/decodePcm';

test('reads little-endian signed 16-bit samples', () => {
  const bytes = Buffer.from([0x00, 0x00, 0x00, 0x40, 0x00, 0x80]);

  expect([...decodePcm(bytes.toString('base64'))]).toEqual([0, 0.5, -1]);
});

test('decodes every sample exactly, whatever the base64 padding', () => {
  fc.assert(
    fc.property(fc.int16Array({ maxLength: 64 }), integerSamples => {
      const pcmBase64 = Buffer.from(integerSamples.buffer).toString('base64');

      const samples = decodePcm(pcmBase64);

      expect([...samples].map(sample => sample * 32768)).toEqual([
        ...integerSamples,
      ]);
    }),
    { seed: 1 },
  );
});

test('rejects a payload that ends inside a sample', () => {
  const pcmBase64 = Buffer.alloc(3).toString('base64');

  expect(() => decodePcm(pcmBase64)).toThrow('got 3 bytes');
});
