import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ImportResult } from '../../contracts/schemas/imports';
import { useAccount } from '../contexts/AccountContext';
import type { LocalFile } from '../platform/types';
import { importVehicles } from '../services/api/imports';
import { toClientError } from '../utils/clientError';
import { useChange } from './useChange';
import { VEHICLE_RESOURCES } from './useVehicles';

interface ImportSource {
  file: LocalFile;
  sheetName?: string;
}

interface FleetImport {
  /** The planned changes, which are also the saved ones once `isSaved`. */
  preview: ImportResult | undefined;
  /** The previous preview, when the server refused to save it because the plan had changed. */
  outdatedPreview: ImportResult | undefined;
  previewError: Error | null;
  saveError: Error | null;
  /** The part of the file that the pending request has sent, from 0 to 1. */
  uploadedFraction: number;
  isPreviewing: boolean;
  isSaving: boolean;
  isSaved: boolean;
  loadPreview(source: ImportSource): void;
  retryPreview(): void;
  savePreview(): void;
}

export function useFleetImport(): FleetImport {
  const { http } = useAccount();
  const sendImport = useChange(importVehicles, [...VEHICLE_RESOURCES, 'ledger']);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const previewMutation = useMutation({
    mutationFn: ({ file, sheetName }: ImportSource & { outdatedPreview?: ImportResult }) =>
      importVehicles(http, file, { dryRun: true, sheetName }, setUploadedFraction),
    onMutate: () => setUploadedFraction(0),
  });
  const saveMutation = useMutation({
    mutationFn: ({ file, sheetName, preview }: ImportSource & { preview: ImportResult }) =>
      sendImport(file, { sheetName, planHash: preview.planHash }, setUploadedFraction),
    onMutate: () => setUploadedFraction(0),
    onError(error, { file, sheetName, preview }) {
      if (toClientError(error).isOutdated)
        previewMutation.mutate({ file, sheetName, outdatedPreview: preview });
    },
  });
  const { data, variables } = previewMutation;
  const isOutdated = toClientError(saveMutation.error).isOutdated;

  return {
    preview: data,
    outdatedPreview: isOutdated ? variables?.outdatedPreview : undefined,
    previewError: previewMutation.error,
    saveError: isOutdated ? null : saveMutation.error,
    uploadedFraction,
    isPreviewing: previewMutation.isPending,
    isSaving: saveMutation.isPending,
    isSaved: saveMutation.isSuccess,
    loadPreview(source) {
      saveMutation.reset();
      previewMutation.mutate(source);
    },
    retryPreview: () => variables && previewMutation.mutate(variables),
    savePreview: () => data && saveMutation.mutate({ ...variables, preview: data }),
  };
}
