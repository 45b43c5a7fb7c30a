import { parseArgs } from 'node:util';
import type { AnalysisOptions } from '../../analysis/AnalysisFrame';
import {
  clampReferenceHz,
  DEFAULT_SETTINGS,
  SENSITIVITIES,
  type Sensitivity,
} from '../../domain/Settings';

export const USAGE = `Usage: npm run --silent analyze -- [--json] [--reference HZ] [--sensitivity ${SENSITIVITIES.join('|')}] FILE.wav...`;

interface AnalyzeArguments {
  filePaths: string[];
  isJson: boolean;
  isHelp: boolean;
  options: AnalysisOptions;
}

function parseReferenceHz(text: string): number {
  if (!/^\d+(\.\d+)?$/.test(text)) {
    throw new Error(`--reference must be a frequency in Hz, got "${text}"`);
  }
  return clampReferenceHz(Number(text));
}

function parseSensitivity(text: string): Sensitivity {
  const sensitivity = SENSITIVITIES.find(name => name === text);
  if (sensitivity === undefined) {
    throw new Error(
      `--sensitivity must be one of ${SENSITIVITIES.join(', ')}, got "${text}"`,
    );
  }
  return sensitivity;
}

export function parseArguments(args: string[]): AnalyzeArguments {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      json: { type: 'boolean', default: false },
      help: { type: 'boolean', short: 'h', default: false },
      reference: { type: 'string', default: `${DEFAULT_SETTINGS.referenceHz}` },
      sensitivity: { type: 'string', default: DEFAULT_SETTINGS.sensitivity },
    },
  });
  if (positionals.length === 0 && !values.help) {
    throw new Error(`Expected at least one file. ${USAGE}`);
  }
  return {
    filePaths: positionals,
    isJson: values.json,
    isHelp: values.help,
    options: {
      referenceHz: parseReferenceHz(values.reference),
      sensitivity: parseSensitivity(values.sensitivity),
    },
  };
}
