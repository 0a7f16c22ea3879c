import type { Drawing } from '@flatleaf/engine/model/marks';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { usePrompts } from '../context/PromptsContext';
import { useServices } from '../context/ServicesContext';
import { titleProblem } from '../lib/features/documents/title';
import {
  createSignature,
  deleteSignature,
  listSignatures,
  readSignaturePng,
  renameSignature,
  type Signature,
  SIGNATURES,
} from '../lib/features/markup/signatures';
import { strings } from '../lib/i18n';
import { refresh } from './queryClient';
import { useImageUri } from './usePicture';

interface SignatureActions {
  create: (drawing: Drawing, colour: string) => Promise<Signature>;
  /** Offers to rename or delete it. */
  manage: (signature: Signature) => Promise<void>;
}

const words = strings.markup.signatures;

export function useSignatures(): UseQueryResult<Signature[]> {
  const services = useServices();
  const client = useQueryClient();
  useEffect(
    () => services.coordinator.listen(SIGNATURES, () => refresh(client, [SIGNATURES])),
    [services, client],
  );
  // Another tab may have changed them while no screen here was listening.
  return useQuery({
    queryKey: [SIGNATURES],
    queryFn: () => listSignatures(services),
    refetchOnMount: 'always',
  });
}

export function useSignatureUri(signature: Signature): string | null {
  const services = useServices();
  const { data: bytes } = useQuery({
    queryKey: ['signature picture', signature.id],
    queryFn: () => readSignaturePng(services, signature),
  });
  return useImageUri(bytes && { bytes, extension: 'png' });
}

export function useSignatureActions(): SignatureActions {
  const services = useServices();
  const client = useQueryClient();
  const { ask, choose, confirm } = usePrompts();

  async function rename({ id, name }: Signature): Promise<void> {
    const typed = await ask({ ...words.rename, initial: name, validate: titleProblem });
    if (typed !== null) await renameSignature(services, id, typed);
  }

  async function remove({ id, name }: Signature): Promise<void> {
    const sure = await confirm({
      title: words.deleteTitle(name),
      message: words.deleteMessage,
      action: strings.common.delete,
      destructive: true,
    });
    if (sure) await deleteSignature(services, id);
  }

  return {
    async create(drawing, colour) {
      const signature = await createSignature(services, drawing, colour);
      refresh(client, [SIGNATURES]);
      return signature;
    },
    async manage(signature) {
      const act = await choose({
        title: signature.name,
        options: [
          { value: rename, label: strings.common.rename, icon: 'pencil-outline' },
          {
            value: remove,
            label: strings.common.delete,
            icon: 'trash-can-outline',
            tone: 'danger',
          },
        ],
      });
      await act?.(signature);
      refresh(client, [SIGNATURES]);
    },
  };
}
