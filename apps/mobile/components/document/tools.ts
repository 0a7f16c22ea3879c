import type { Option } from '../../context/PromptsContext';
import type { ScanDocument } from '../../lib/features/documents/types';
import type { PremiumFeature } from '../../lib/features/premium/standing';
import { hasSavedText } from '../../lib/features/recognition/plan';
import { strings } from '../../lib/i18n';
import type { IconName, Tone } from '../../lib/theme/tokens';

/** What a tool can ask of the Document view. */
export interface ToolHost {
  /** Opens one of the document's screens, at the page in view. */
  open: (screen: string) => void;
  addPages: () => Promise<void>;
  print: () => void;
  remove: () => Promise<void>;
}

export interface DocumentTool {
  label: string;
  icon: IconName;
  tone: Tone;
  feature?: PremiumFeature;
  /** When it opens without that feature: saved text and a lock stay in reach after Premium ends. */
  freeFor?: (scan: ScanDocument) => boolean;
  needsReadyPage?: boolean;
  start: (host: ToolHost) => void | Promise<void>;
}

const words = strings.document.tools;

export const documentTools: DocumentTool[] = [
  {
    label: words.add,
    icon: 'file-plus-outline',
    tone: 'brand',
    start: ({ addPages }) => addPages(),
  },
  {
    label: words.reorder,
    icon: 'view-grid-outline',
    tone: 'brand',
    start: ({ open }) => open('reorder'),
  },
  { label: words.edit, icon: 'crop-rotate', tone: 'edit', start: ({ open }) => open('edit') },
  {
    label: words.sign,
    icon: 'draw',
    tone: 'sign',
    needsReadyPage: true,
    start: ({ open }) => open('sign'),
  },
  {
    label: words.highlight,
    icon: 'marker',
    tone: 'highlight',
    needsReadyPage: true,
    start: ({ open }) => open('highlight'),
  },
  {
    label: words.protect,
    icon: 'lock-outline',
    tone: 'protect',
    feature: 'password',
    freeFor: ({ locked }) => locked,
    start: ({ open }) => open('protect'),
  },
  {
    label: words.text,
    icon: 'text-recognition',
    tone: 'text',
    feature: 'recognition',
    freeFor: ({ pages }) => hasSavedText(pages),
    start: ({ open }) => open('text'),
  },
  { label: words.print, icon: 'printer-outline', tone: 'print', start: ({ print }) => print() },
  { label: words.fax, icon: 'fax', tone: 'fax', feature: 'fax', start: ({ open }) => open('fax') },
  {
    label: strings.common.delete,
    icon: 'trash-can-outline',
    tone: 'danger',
    start: ({ remove }) => remove(),
  },
];

export const pageSources: Option<'camera' | 'pdf'>[] = [
  { value: 'camera', label: strings.document.fromCamera, icon: 'camera-outline' },
  { value: 'pdf', label: strings.intake.importPdf, icon: 'file-upload-outline' },
];

/** What Delete offers. An only page goes with its document. */
export function deletions(pageCount: number, index: number): Option<'page' | 'document'>[] {
  const { deletePage, deleteDocument } = strings.document;
  const options: Option<'page' | 'document'>[] = [
    { value: 'page', label: deletePage(index + 1), icon: 'file-remove-outline', tone: 'danger' },
    { value: 'document', label: deleteDocument, icon: 'trash-can-outline', tone: 'danger' },
  ];
  return pageCount > 1 ? options : options.slice(1);
}
