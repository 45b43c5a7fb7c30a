/** Equal to the version in package.json, which is not imported because that would bundle the whole file. */
export const APP_VERSION = '1.0.0';
