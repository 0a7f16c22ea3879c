import type { EncodedImage } from '@flatleaf/engine/model/bytes';
import type { Paper } from '@flatleaf/engine/model/pdf';
import {
  keepPreviousData,
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useCovered } from '../context/CoveredContext';
import { useOpenDocument } from '../context/OpenDocumentContext';
import { useServices } from '../context/ServicesContext';
import { sheetOf } from '../lib/features/documents/page';
import type { Page } from '../lib/features/documents/types';
import { readPageRange, type PageRange } from '../lib/features/export/pageRange';
import { FAX_STYLE, makeFaxPdf, OverLimitError, type FaxPdf } from '../lib/features/fax/pages';

export interface FaxPages extends PageRange {
  paper: Paper;
  range: string;
  setRange: (range: string) => void;
  overLimit: OverLimitError | null;
  /** The PDF's bytes, once it is made. */
  size: number | undefined;
  progress: number;
  finished: () => Promise<FaxPdf>;
}

/** The pages to fax. Their PDF is made while the number is typed, so that Send need not wait. */
export function useFaxPages(paper: Paper): FaxPages {
  const services = useServices();
  const client = useQueryClient();
  const { id, updatedAt, pageOrder } = useOpenDocument();
  const covered = useCovered();
  const [range, setRange] = useState('');
  const [progress, setProgress] = useState(0);
  const { indices, problem } = readPageRange(range, pageOrder.length);
  const pageIds = indices.map((index) => pageOrder[index]);

  const pdf = queryOptions({
    // Not under 'document', where text that is read in the background would start it again.
    queryKey: ['fax-pdf', id, updatedAt, pageIds, paper],
    queryFn({ signal }) {
      setProgress(0);
      const order = { door: services.library.open(id), pageIds, paper };
      return makeFaxPdf(services, order, { signal, onProgress: setProgress });
    },
    structuralSharing: false,
    gcTime: 0,
  });
  const { data, error } = useQuery({ ...pdf, enabled: !problem && !covered });

  return {
    paper,
    range,
    setRange,
    indices,
    problem,
    overLimit: error instanceof OverLimitError ? error : null,
    size: data?.size,
    progress,
    finished: () => client.ensureQueryData(pdf),
  };
}

export function useFaxPreview(
  page: Page,
  paper: Paper,
  longEdge: number,
): UseQueryResult<EncodedImage> {
  const { engine, library } = useServices();
  const covered = useCovered();
  return useQuery({
    queryKey: ['fax-preview', { ...page, textPath: null }, paper, longEdge],
    async queryFn() {
      const sheet = await sheetOf(library.open(page.documentId), page);
      return engine.run('previewFax', { sheet, quality: FAX_STYLE.quality, paper, longEdge });
    },
    enabled: page.status !== 'pending' && !covered,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
