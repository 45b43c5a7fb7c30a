import { useReducer, type ReactElement } from 'react';
import {
  DEVICE_EVENT_LABELS,
  FAULT_LABELS,
  type DeviceEvent,
  type Fault,
} from '../../browser/PreviewControls';
import { isFaultActive } from '../device/faults';
import type { PreviewDevice } from '../device/PreviewDevice';
import { InputPicker } from './InputPicker';
import { PanelSection } from './PanelSection';

export function DevelopmentPanel({
  device,
}: {
  device: PreviewDevice;
}): ReactElement {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);

  function toggleFault(fault: Fault): void {
    device.setFault(fault, !isFaultActive(fault));
    rerender();
  }

  return (
    <div className="panel">
      <header>
        <h1>PureThird preview</h1>
        <p>Choose what the app hears. This panel is not part of the app.</p>
      </header>

      <InputPicker device={device} />

      <PanelSection title="Events">
        {Object.entries(DEVICE_EVENT_LABELS).map(([event, label]) => (
          <button
            key={event}
            onClick={() => device.triggerEvent(event as DeviceEvent)}
          >
            {label}
          </button>
        ))}
      </PanelSection>

      <PanelSection title="Faults">
        {Object.entries(FAULT_LABELS).map(([fault, label]) => (
          <button
            key={fault}
            className="fault"
            aria-pressed={isFaultActive(fault as Fault)}
            onClick={() => toggleFault(fault as Fault)}
          >
            {label}
          </button>
        ))}
      </PanelSection>

      <PanelSection title="Restart with">
        <button onClick={() => device.restartApp()}>The same data</button>
        <button onClick={() => device.replaceSnapshots('rehearsal')}>
          A few snapshots
        </button>
        <button onClick={() => device.replaceSnapshots('full')}>
          500 snapshots
        </button>
        <button onClick={() => device.replaceSnapshots('corrupt')}>
          Corrupt snapshots
        </button>
        <button onClick={() => device.reinstallApp()}>No data</button>
      </PanelSection>
    </div>
  );
}
