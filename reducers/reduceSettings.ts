import { clampReferenceHz, type Settings } from '../domain/Settings';

/** Returns settings itself if no value changes, so that callers can skip the write and the render. */
export function reduceSettings(
  settings: Settings,
  changes: Partial<Settings>,
): Settings {
  const nextSettings = { ...settings, ...changes };
  nextSettings.referenceHz = clampReferenceHz(nextSettings.referenceHz);
  const changedKeys = Object.keys(changes) as (keyof Settings)[];
  return changedKeys.some(key => nextSettings[key] !== settings[key])
    ? nextSettings
    : settings;
}
