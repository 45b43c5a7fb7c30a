import type { PreviewPage } from '../../dev/browser/PreviewPage';
import type { ScreenState } from './ScreenState';

function openSettings(preview: PreviewPage): Promise<void> {
  return preview.pressButton(/Settings$/);
}

async function openGuide(preview: PreviewPage): Promise<void> {
  await openSettings(preview);
  await preview.pressButton('Guide');
}

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings-default',
    prepare: openSettings,
    expectedText: 'Reset to 442',
  },
  { name: 'settings-end', prepare: openSettings, expectedText: 'Guide' },
  {
    name: 'settings-lower-limit',
    options: { settings: { referenceHz: 430 } },
    prepare: openSettings,
    expectedText: '430',
  },
  {
    name: 'settings-upper-limit',
    options: { settings: { referenceHz: 450, showSpectrum: true } },
    prepare: openSettings,
    expectedText: '450',
  },
  { name: 'guide-start', prepare: openGuide, expectedText: /^Guide$/ },
  { name: 'guide-just-targets', prepare: openGuide, expectedText: /^Tritone$/ },
  { name: 'guide-privacy', prepare: openGuide, expectedText: /^Privacy$/ },
  { name: 'guide-about', prepare: openGuide, expectedText: /^About$/ },
];
