import { logFault } from '../../platform/log';
import type { Library } from '../documents/library';
import type { DocumentSummary } from '../documents/summary';
import { hasSearchableText, indexedPages, type IndexedPage } from './indexFile';
import { phraseOf, searchable, standsAlone } from './match';

/** More would keep the snippets and pictures of the first hits waiting for the disk. */
const LOADED_AT_ONCE = 50;

const NO_PAGES: IndexedPage[] = [];

export interface Hit {
  summary: DocumentSummary;
  pages: IndexedPage[];
}

interface Entry {
  revision: number;
  pages: IndexedPage[];
  /** A term that no page has. Typing on cannot make it match, so its pages need no second look. */
  lacks?: string;
  /** The term that was last found, so that it is not looked for at each key and each batch. */
  has?: string;
}

function holds(entry: Entry, term: string): boolean {
  if (entry.lacks !== undefined && term.includes(entry.lacks)) return false;
  if (entry.has?.includes(term)) return true;
  const found = entry.pages.some(({ text }) => text.includes(term));
  entry[found ? 'has' : 'lacks'] = term;
  return found;
}

/** The Library's text in memory, for as long as a search is open. */
export class SearchIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly titles = new WeakMap<DocumentSummary, string>();

  constructor(private readonly library: Library) {}

  /** Forgets what is locked or gone, and loads what has changed, in the order given. */
  async follow(
    documents: DocumentSummary[],
    signal: AbortSignal,
    onProgress: (documentsLeft: number) => void,
  ): Promise<void> {
    const wanted = documents.filter(hasSearchableText);
    const ids = new Set(wanted.map(({ id }) => id));
    for (const id of this.entries.keys()) if (!ids.has(id)) this.entries.delete(id);

    const behind = wanted.filter(({ id, revision }) => this.entries.get(id)?.revision !== revision);
    do {
      await Promise.all(
        behind.splice(0, LOADED_AT_ONCE).map(async (summary) => {
          const pages = await indexedPages(this.library, summary).catch(logFault);
          if (signal.aborted) return;
          this.entries.set(summary.id, { revision: summary.revision, pages: pages ?? [] });
        }),
      );
      if (signal.aborted) return;
      onProgress(behind.length);
    } while (behind.length > 0);
  }

  /** The documents that have every term in their title or text. Those found by title come first. */
  find(documents: DocumentSummary[], terms: string[]): Hit[] {
    const [byTitle, byText]: Hit[][] = [[], []];
    for (const summary of documents) {
      const title = this.titleOf(summary);
      const entry = summary.locked ? undefined : this.entries.get(summary.id);
      const rest = terms.filter((term) => !title.includes(term));
      if (rest.every((term) => entry && holds(entry, term))) {
        (rest.length === 0 ? byTitle : byText).push({ summary, pages: entry?.pages ?? NO_PAGES });
      }
    }
    return byTitle.concat(byText);
  }

  private titleOf(summary: DocumentSummary): string {
    let title = this.titles.get(summary);
    if (title === undefined) this.titles.set(summary, (title = searchable(summary.title)));
    return title;
  }
}

/**
 * The pages with the most of the terms. Those that have them as a phrase come first, and then those
 * where they stand alone, so that 4.20 leads to 4.20 before 14.20.
 */
export function bestPages(pages: IndexedPage[], terms: string[]): IndexedPage[] {
  const counts = pages.map(({ text }) => terms.filter((term) => text.includes(term)).length);
  const most = Math.max(1, ...counts);
  const phrase = phraseOf(terms);
  const meritOf = ({ text }: IndexedPage): number =>
    Number(text.includes(phrase)) * (terms.length + 1) +
    terms.filter((term) => standsAlone(term, text)).length;
  return pages
    .filter((_, index) => counts[index] === most)
    .map((page) => ({ page, merit: meritOf(page) }))
    .sort((a, b) => b.merit - a.merit || a.page.number - b.page.number)
    .map(({ page }) => page);
}
