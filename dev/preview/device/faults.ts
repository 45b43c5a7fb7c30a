import type { Fault } from '../../browser/PreviewControls';
import { readParameters, writeParameter } from '../urlParameters';

/** Faults that the app meets only while it launches. */
export const LAUNCH_FAULTS: readonly Fault[] = [
  'storageRead',
  'detectorLoad',
  'detectorStall',
];

export function isFaultActive(fault: Fault): boolean {
  return readParameters().getAll('fault').includes(fault);
}

export function setFaultActive(fault: Fault, isActive: boolean): void {
  const otherFaults = readParameters()
    .getAll('fault')
    .filter(activeFault => activeFault !== fault);
  writeParameter('fault', isActive ? [...otherFaults, fault] : otherFaults);
}
