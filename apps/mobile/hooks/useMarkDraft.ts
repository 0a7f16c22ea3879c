import type { Mark } from '@flatleaf/engine/model/marks';
import { useState } from 'react';

import { useOpenDocument } from '../context/OpenDocumentContext';
import { useServices } from '../context/ServicesContext';
import type { Page } from '../lib/features/documents/types';
import { type MarkedPage, saveMarks } from '../lib/features/markup/saveMarks';
import { useCurrentPage } from './useCurrentPage';

/** A document's marks while they are edited. All but `changed` and `save` is about the page in view. */
export interface MarkDraft {
  page: Page;
  index: number;
  turnTo: (index: number) => void;
  marks: Mark[];
  change: (edit: (marks: Mark[]) => Mark[]) => void;
  /** The ids for a new mark. */
  newIds: () => Pick<Mark, 'id' | 'pageId'>;
  /** Missing when there is no change to take back. */
  undo?: () => void;
  changed: boolean;
  save: () => Promise<void>;
}

type Version = MarkedPage & { previous?: Version };

export function useMarkDraft(firstPageId?: string): MarkDraft {
  const { engine, library, cryptography } = useServices();
  const { id, pages, pageOrder } = useOpenDocument();
  const [index, turnTo] = useCurrentPage(pageOrder, firstPageId);
  const [versions, setVersions] = useState<Partial<Record<string, Version>>>({});
  const page = pages[index];
  const version = versions[page.id];
  const marked = Object.values(versions)
    .flatMap((each) => each ?? [])
    .filter(
      ({ base, marks }) =>
        marks.length !== base.marks.length || marks.some((mark, i) => mark !== base.marks[i]),
    );

  return {
    page,
    index,
    turnTo,
    marks: version?.marks ?? page.marks,
    change: (edit) =>
      setVersions((all) => {
        const previous = all[page.id];
        const { base, marks } = previous ?? { base: page, marks: page.marks };
        return { ...all, [page.id]: { base, marks: edit(marks), previous } };
      }),
    newIds: () => ({ id: cryptography.uuid(), pageId: page.id }),
    undo: version && (() => setVersions((all) => ({ ...all, [page.id]: all[page.id]?.previous }))),
    changed: marked.length > 0,
    save: () => saveMarks(engine, library.open(id), marked),
  };
}
