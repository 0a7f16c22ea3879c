import { settings } from './settings';

const filters = { ...settings.colours, enhanced: 'Enhanced' };

export const capture = {
  camera: 'Camera',
  close: 'Close camera',
  shutter: 'Take photo',
  importPhotos: 'Import from photos',
  photos: 'Photos',
  auto: 'Auto',
  manual: 'Manual',
  autoShutter: 'Auto shutter',
  flash: 'Flash',
  colourMode: 'Colour mode',
  colourModeIs: (filter: string): string => `Colour mode: ${filter}`,
  mode: 'Scan mode',
  modes: { single: 'Single', batch: 'Batch', card: 'ID card' },
  filter: 'Filter',
  filters,
  shortFilters: { ...filters, bw: 'B&W' },
  guidance: {
    looking: 'Point the camera at a page',
    moveCloser: 'Move closer',
    holdStill: 'Hold still',
    tooDark: 'Too dark. Add light or use the flash',
    outOfFocus: 'Out of focus',
    turnPage: 'Ready for the next page',
  },
  frontGuidance: { looking: 'Show the front of the card', turnPage: 'Ready for the next card' },
  backGuidance: { looking: 'Now show the back of the card', turnPage: 'Turn the card over' },
  manualGuidance: { holdStill: 'Tap the shutter when ready' },
  undoLast: 'Undo last page',
  lowStorage:
    'Less than 100 MB of storage is free. Free some space, or new pages may not be saved.',
  blocked: {
    denied: {
      title: 'Camera access is off',
      message:
        'Flatleaf needs the camera to scan. Allow it in Settings, or import photos you already have.',
    },
    deniedInBrowser: {
      title: 'Camera access is off',
      message:
        'Flatleaf needs the camera to scan. Allow it in the site settings beside the address bar, or import photos.',
    },
    absent: {
      title: 'No camera found',
      message: 'Connect a camera, or import photos of your pages.',
    },
    failed: {
      title: 'The camera is not available',
      message: 'Another app may be using it. Close that app and retry, or import photos.',
    },
  },
  openSettings: 'Open Settings',
  importing: 'Importing photos',
  photoOf: (number: number, total: number): string => `Photo ${number} of ${total}`,
  refused: (count: number): string =>
    count === 1 ? '1 photo could not be imported' : `${count} photos could not be imported`,
  refusal: (name: string, reason: string): string => `${name}: ${reason}`,
  chooseOthers: 'Choose others',
  dropFront: {
    title: 'Discard the front of the card?',
    message: 'A card is saved once both sides are scanned.',
    action: 'Discard',
    cancel: 'Scan the back',
  },
  stopImport: {
    title: 'Stop importing?',
    message: 'This photo and those after it are left out. The pages you kept stay.',
    action: 'Stop',
    cancel: 'Go on',
  },

  adjust: 'Adjust page',
  edit: 'Edit page',
  pageNumber: (number: number): string => `Page ${number}`,
  cardFront: 'Front of the card',
  cardBack: 'Back of the card',
  side: 'Side of the card',
  sides: ['Front side', 'Back side'],
  findingPage: 'Finding the page',
  noOutline: 'No page edges found. Drag the corners to crop.',
  preview: 'Preview',
  result: 'The page as it will be saved',
  retake: 'Retake',
  skip: 'Skip',
  rotate: 'Rotate',
  detect: 'Detect again',
  fullFrame: 'Full frame',
  forAll: 'Apply to all pages',
  keep: 'Keep page',
  keepFront: 'Keep front',
  keepCard: 'Keep card',
  handles: {
    corner: ['Top left corner', 'Top right corner', 'Bottom right corner', 'Bottom left corner'],
    edge: ['Top edge', 'Right edge', 'Bottom edge', 'Left edge'],
  },
  handlePlace: (left: string, top: string): string => `${left} from the left, ${top} from the top`,
  nudges: {
    ArrowLeft: 'Move left',
    ArrowRight: 'Move right',
    ArrowUp: 'Move up',
    ArrowDown: 'Move down',
  },
  retakeMarked: {
    title: 'Retake this page?',
    message: 'Its signatures, highlights and other marks are cleared when you keep the new photo.',
    action: 'Retake',
  },
  dropChanges: {
    title: 'Discard your changes?',
    message: 'The page stays as it was.',
    action: 'Discard',
    cancel: 'Keep editing',
  },
};
