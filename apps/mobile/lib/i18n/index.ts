import { backup } from './backup';
import { capture } from './capture';
import { common } from './common';
import { documentView } from './document';
import { exporting } from './export';
import { fax } from './fax';
import { intake } from './intake';
import { library } from './library';
import { markup } from './markup';
import { premium } from './premium';
import { protection } from './protection';
import { recognition } from './recognition';
import { settings } from './settings';
import { storage } from './storage';

/** Every word that the user reads. */
export const strings = {
  backup,
  capture,
  common,
  document: documentView,
  export: exporting,
  fax,
  intake,
  library,
  markup,
  premium,
  protection,
  recognition,
  settings,
  storage,
};

/** The message for each code of an `EngineError`. */
export const engineFailures: Partial<Record<string, string>> = {
  ...backup.failures,
  ...intake.failures,
  ...recognition.failures,
  ...storage.failures,
};
