/** Writes the subsets of M PLUS Rounded 1c that the app bundles, with the font's licence. */
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import subsetFont from 'subset-font';
import { fonts } from '../../theme';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const SOURCE_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'node_modules/@expo-google-fonts/m-plus-rounded-1c',
);
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');

const SOURCE_WEIGHTS = {
  [fonts.regular]: '400Regular',
  [fonts.medium]: '500Medium',
  [fonts.bold]: '700Bold',
};

/** Inclusive ranges. Other scripts in users' text fall back to the system font. */
const CODE_POINT_RANGES = [
  [0x0020, 0x007e], // Basic Latin
  [0x00a0, 0x017f], // Latin-1 Supplement and Latin Extended-A
  [0x0218, 0x021b], // Romanian comma-below letters
  [0x2010, 0x2022], // Dashes, quotation marks and bullet. The font's ellipsis is at mid height, so the system's is used.
  [0x2190, 0x2193], // Arrows
];
const SYMBOLS = '♭♮♯≈−≤≥€‹›';

/** The licence text and URL records of the `name` table, which the subsetter drops by default. */
const LICENSE_NAME_IDS = [13, 14];

function listCharacters(): string {
  const codePoints = CODE_POINT_RANGES.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) => first + offset),
  );
  return String.fromCodePoint(...codePoints) + SYMBOLS;
}

async function generateFonts(): Promise<void> {
  for (const [postScriptName, weight] of Object.entries(SOURCE_WEIGHTS)) {
    const sourceFont = await readFile(
      path.join(SOURCE_DIRECTORY, weight, `MPLUSRounded1c_${weight}.ttf`),
    );
    const subset = await subsetFont(sourceFont, listCharacters(), {
      targetFormat: 'sfnt',
      preserveNameIds: LICENSE_NAME_IDS,
    });
    await writeFile(
      path.join(OUTPUT_DIRECTORY, `${postScriptName}.ttf`),
      subset,
    );
    console.log(`${postScriptName}.ttf: ${subset.byteLength} bytes`);
  }
  await copyFile(
    path.join(SOURCE_DIRECTORY, 'LICENSE_FONT'),
    path.join(OUTPUT_DIRECTORY, 'OFL.txt'),
  );
}

generateFonts();
