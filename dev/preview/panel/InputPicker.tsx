import { useState, type ChangeEvent, type ReactElement } from 'react';
import { SAMPLE_CHORDS } from '../../samples/sampleChords';
import type { PreviewDevice } from '../device/PreviewDevice';
import { PanelSection } from './PanelSection';

interface InputOption {
  id: string;
  label: string;
  description?: string;
}

const SYNTHESIZED_OPTIONS: InputOption[] = [
  { id: 'sine:A4', label: '442 Hz sine' },
  { id: 'sine:Bb3 D4 F4', label: 'Equal triad' },
  { id: 'sine:Bb3 D4-14 F4', label: 'Third lowered' },
  { id: 'sine:C4 Eb4 G4 Bb4', label: 'Minor seventh' },
  { id: 'settling', label: 'Settling third' },
  { id: 'wavering', label: 'Wavering' },
  { id: 'clipping', label: 'Clipped' },
  { id: 'silence', label: 'Silence' },
];

export function InputPicker({
  device,
}: {
  device: PreviewDevice;
}): ReactElement {
  const [selectedId, setSelectedId] = useState(device.initialInputId);
  const [fileName, setFileName] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function applySelection(
    id: string,
    label: string,
    selection: Promise<void>,
  ): Promise<void> {
    try {
      await selection;
      setSelectedId(id);
      setErrorMessage(null);
    } catch (error) {
      setErrorMessage(`${label}: ${(error as Error).message}`);
    }
  }

  function handleFileChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file !== undefined) {
      const selection = device
        .selectFile(file)
        .then(() => setFileName(file.name));
      applySelection('file', file.name, selection);
    }
    // Lets the same file be chosen again.
    target.value = '';
  }

  function renderOption({ id, label, description }: InputOption): ReactElement {
    return (
      <button
        key={id}
        aria-pressed={id === selectedId}
        onClick={() => applySelection(id, label, device.selectInput(id))}
      >
        {label}
        {description && <small>{description}</small>}
      </button>
    );
  }

  return (
    <>
      <PanelSection title="Instruments" layout="grid">
        {SAMPLE_CHORDS.map(renderOption)}
      </PanelSection>
      <PanelSection title="Test tones">
        {SYNTHESIZED_OPTIONS.map(renderOption)}
      </PanelSection>
      <PanelSection title="Your own sound">
        {renderOption({ id: 'microphone', label: 'Live microphone' })}
        <label className={selectedId === 'file' ? 'is-selected' : undefined}>
          {selectedId === 'file' ? fileName : 'Open a WAV file'}
          <input type="file" accept="audio/*" onChange={handleFileChange} />
        </label>
        {errorMessage && <p role="alert">{errorMessage}</p>}
      </PanelSection>
    </>
  );
}
