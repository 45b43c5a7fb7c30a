import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';

const TEXT_FONT_URLS = import.meta.glob<string>('../../assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** Registers each font under its file name, as Android does. */
export async function loadFonts(): Promise<void> {
  const fontUrls = {
    ...TEXT_FONT_URLS,
    'MaterialDesignIcons.ttf': iconFontUrl,
  };
  await Promise.all(
    Object.entries(fontUrls).map(async ([filePath, url]) => {
      const family = filePath.replace(/^.*\/|\.ttf$/g, '');
      document.fonts.add(await new FontFace(family, `url("${url}")`).load());
    }),
  );
}
