import { createRoot, type Root } from 'react-dom/client';
import { App } from '../../App';
import { PreviewDevice } from './device/PreviewDevice';
import { DeviceFrame } from './DeviceFrame';
import { ignoreConsoleMessage } from './ignoreConsoleMessage';
import { loadFonts } from './loadFonts';
import { DevelopmentPanel } from './panel/DevelopmentPanel';
import { readParameters } from './urlParameters';

/** The smallest window that holds the phone frame beside the panel. */
const WIDE_WINDOW_QUERY = '(min-width: 900px) and (min-height: 520px)';

function createRootById(ownerDocument: Document, id: string): Root {
  const element = ownerDocument.getElementById(id);
  if (element === null) {
    throw new Error(`The page has no element with id "${id}".`);
  }
  return createRoot(element);
}

/** Runs in the page that holds the app: the iframe if there is a frame, or else the only page. */
function renderApp(): void {
  const device = new PreviewDevice();
  window.parent.window.preview = device;
  createRootById(document, 'app').render(<App services={device.services} />);
  createRootById(window.parent.document, 'panel').render(
    <DevelopmentPanel device={device} />,
  );
}

function renderFrame(): void {
  document.body.classList.add('has-frame');
  createRootById(document, 'app').render(<DeviceFrame />);
}

// react-native-web runs the same animation in JavaScript.
ignoreConsoleMessage('warn', '`useNativeDriver` is not supported');
await loadFonts();

const wideWindowQuery = matchMedia(WIDE_WINDOW_QUERY);
if (window.frameElement !== null || readParameters().get('frame') === 'none') {
  renderApp();
} else {
  wideWindowQuery.addEventListener('change', () => location.reload());
  if (wideWindowQuery.matches) {
    renderFrame();
  } else {
    renderApp();
  }
}
