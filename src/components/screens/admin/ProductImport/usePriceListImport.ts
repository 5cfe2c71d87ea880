import { useEffect, useRef, useState } from 'react';

import { showErrorToast, showToast } from 'src/components/common';
import { showPickerError } from 'src/components/screens/shared/FileSourceSheet';
import { useApplyImport, usePreviewImport } from 'src/hooks/products';
import { useCloseScreen } from 'src/hooks/useCloseScreen';
import { hasErrorCode } from 'src/networking/errors';
import type { ImportPreview } from 'src/networking/products';
import { type LocalFile, usePlatform } from 'src/platform';
import { MEGABYTE, splitFileName } from 'src/utils/files';
import { formatCount } from 'src/utils/text';

import {
  getPreviewErrorMessage,
  TOO_LARGE_MESSAGE,
  WRONG_TYPE_MESSAGE,
} from './importMessages';

const EXTENSIONS = ['csv', 'xlsx'];
const MAX_FILE_BYTES = 5 * MEGABYTE;

type ImportStep =
  | { name: 'choosing'; errorMessage?: string }
  | { name: 'checking'; file: LocalFile; fraction: number }
  | { name: 'reviewing'; file: LocalFile; preview: ImportPreview };

interface PriceListImport {
  step: ImportStep;
  chooseFile(): Promise<void>;
  cancelCheck(): void;
  confirmImport(): Promise<void>;
  isImporting: boolean;
}

function getFileRefusal({ name, sizeBytes }: LocalFile): string | null {
  if (!EXTENSIONS.includes(splitFileName(name).extension)) {
    return WRONG_TYPE_MESSAGE;
  }
  return sizeBytes > MAX_FILE_BYTES ? TOO_LARGE_MESSAGE : null;
}

export function usePriceListImport(): PriceListImport {
  const closeScreen = useCloseScreen();
  const { filePicker, fileSystem } = usePlatform();
  const { mutateAsync: previewImport } = usePreviewImport();
  const { mutateAsync: applyImport, isPending: isImporting } = useApplyImport();
  const [step, setStep] = useState<ImportStep>({ name: 'choosing' });
  const checkController = useRef<AbortController>(null);
  const filePath = step.name === 'choosing' ? null : step.file.path;

  useEffect(() => () => checkController.current?.abort(), []);
  useEffect(() => {
    if (filePath) {
      return () => {
        fileSystem.removePath(filePath);
      };
    }
  }, [filePath, fileSystem]);

  async function checkFile(file: LocalFile): Promise<void> {
    checkController.current = new AbortController();
    const { signal } = checkController.current;
    const onProgress = (fraction: number) =>
      setStep(current =>
        current.name === 'checking' ? { ...current, fraction } : current,
      );
    setStep({ name: 'checking', file, fraction: 0 });
    try {
      const preview = await previewImport({ file, signal, onProgress });
      setStep({ name: 'reviewing', file, preview });
    } catch (error) {
      const errorMessage = signal.aborted
        ? undefined
        : getPreviewErrorMessage(error);
      setStep({ name: 'choosing', errorMessage });
    }
  }

  async function chooseFile(): Promise<void> {
    const file = await filePicker
      .pickDocument(EXTENSIONS)
      .catch(showPickerError);
    if (!file) {
      return;
    }
    const errorMessage = getFileRefusal(file);
    if (errorMessage) {
      setStep({ name: 'choosing', errorMessage });
      await fileSystem.removePath(file.path);
    } else {
      await checkFile(file);
    }
  }

  async function confirmImport(): Promise<void> {
    if (step.name !== 'reviewing' || isImporting) {
      return;
    }
    const { file, preview } = step;
    try {
      const result = await applyImport({ file, digest: preview.digest });
      const count = result.createdCount + result.updatedCount;
      showToast(`${formatCount(count, 'product')} imported`);
      closeScreen();
    } catch (error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'stale_preview')) {
        await checkFile(file);
      }
    }
  }

  return {
    step,
    chooseFile,
    cancelCheck: () => checkController.current?.abort(),
    confirmImport,
    isImporting,
  };
}
