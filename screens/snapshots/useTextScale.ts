import { useWindowDimensions } from 'react-native';

/** Names and cents share a line, which holds them up to this scale on a 360 dp phone. */
const MAX_TEXT_SCALE = 1.3;

/** Returns the system font scale, limited, for the components that take a size in dp. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_TEXT_SCALE);
}
