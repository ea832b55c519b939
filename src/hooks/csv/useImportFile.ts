import { useEffect, useRef, useState } from 'react';

import type { PickedFile } from '@/adapters/adapter.types';
import { useServices, useStores } from '@/hooks/app/useAppContext';
import { previewCsv } from '@/lib/csv/csvImport';
import type { FileProblem, ImportContext, ImportPreview } from '@/lib/csv/csvImport.types';

type FileState =
  | { step: 'start' | 'cancelled' | 'accessDenied' }
  | { step: 'reading'; fileName: string }
  | { step: 'refused'; fileName: string; problem: FileProblem }
  | { step: 'parsed'; fileName: string; preview: ImportPreview };

/** Picks a file and parses it. Leaving the screen stops the parsing. */
export function useImportFile() {
  const { files, createUuid } = useServices().adapters;
  const stores = useStores();
  const [state, setState] = useState<FileState>({ step: 'start' });
  const [progressPct, setProgressPct] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function createImportContext(): ImportContext {
    const { projects } = stores.projects.state.getState();
    return {
      ...stores.settings.state.getState().settings,
      existingProjectNames: [...projects.values()].map(({ name }) => name),
      spaceTypes: [...stores.spaceTypes.state.getState().spaceTypes.values()],
      createUuid,
    };
  }

  async function readFile(file: PickedFile, signal: AbortSignal) {
    const fileName = file.name;
    setProgressPct(0);
    setState({ step: 'reading', fileName });
    const { value: preview, problem } = await previewCsv(file, createImportContext(), {
      signal,
      onProgress: (fraction) => setProgressPct(Math.floor(fraction * 100)),
    });
    setState(
      problem ? { step: 'refused', fileName, problem } : { step: 'parsed', fileName, preview },
    );
  }

  async function chooseFile() {
    const controller = new AbortController();
    controllerRef.current = controller;
    try {
      const file = await files.pickFile();
      if (file) await readFile(file, controller.signal);
      else if (state.step === 'start') setState({ step: 'cancelled' });
    } catch {
      if (!controller.signal.aborted) setState({ step: 'accessDenied' });
    }
  }

  function cancelReading() {
    controllerRef.current?.abort();
    setState({ step: 'cancelled' });
  }

  return { state, progressPct, chooseFile, cancelReading };
}
