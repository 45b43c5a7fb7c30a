import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { WINDOW_SIZES, type WindowSizeName } from '../browser/windowSizes';

/** Space for the panel, the size buttons, the bezel and the margins. See page.css. */
const RESERVED_WIDTH = 570;
const RESERVED_HEIGHT = 130;

/** Loads this page again in an iframe, where the app's window dimensions are the frame's. */
export function DeviceFrame(): ReactElement {
  const [sizeName, setSizeName] = useState<WindowSizeName>('phone');
  const page = useWindowDimensions();
  const { width, height } = WINDOW_SIZES[sizeName];
  const scale = Math.min(
    1,
    (page.width - RESERVED_WIDTH) / width,
    (page.height - RESERVED_HEIGHT) / height,
  );

  return (
    <div className="stage">
      <div
        className="bezel"
        style={{ width: width * scale, height: height * scale }}
      >
        <iframe
          title="PureThird"
          src={location.pathname}
          width={width}
          height={height}
          style={{ transform: `scale(${scale})` }}
        />
      </div>
      <div className="button-row" role="group" aria-label="Window size">
        {Object.entries(WINDOW_SIZES).map(([name, { label }]) => (
          <button
            key={name}
            aria-pressed={name === sizeName}
            onClick={() => setSizeName(name as WindowSizeName)}
          >
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
