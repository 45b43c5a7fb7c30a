/** The preview's options are in the outer page's URL, so that a reload keeps them. */
export function readParameters(): URLSearchParams {
  return new URLSearchParams(window.parent.location.search);
}

export function writeParameter(name: string, values: string[]): void {
  const parameters = readParameters();
  parameters.delete(name);
  values.forEach(value => parameters.append(name, value));
  window.parent.history.replaceState(null, '', `?${parameters}`);
}
