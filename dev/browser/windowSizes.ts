/** Dimensions and safe-area insets in dp, shared by the preview's frame and the screenshots. */
export const WINDOW_SIZES = {
  small: { label: 'Small phone', width: 360, height: 640, insets: { top: 24 } },
  phone: {
    label: 'Phone',
    width: 390,
    height: 844,
    insets: { top: 47, bottom: 34 },
  },
  landscape: {
    label: 'Landscape',
    width: 844,
    height: 390,
    insets: { left: 47, right: 47, bottom: 21 },
  },
  tablet: {
    label: 'Tablet',
    width: 1180,
    height: 820,
    insets: { top: 24, bottom: 20 },
  },
};

export type WindowSizeName = keyof typeof WINDOW_SIZES;
