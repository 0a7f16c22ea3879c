import { z } from 'zod';

/** The recognition languages, by Tesseract's code, each with its BCP 47 tag. */
export const LANGUAGES = [
  { code: 'eng', tag: 'en', name: 'English', nativeName: 'English' },
  { code: 'deu', tag: 'de', name: 'German', nativeName: 'Deutsch' },
  { code: 'ita', tag: 'it', name: 'Italian', nativeName: 'Italiano' },
  { code: 'fra', tag: 'fr', name: 'French', nativeName: 'Français' },
  { code: 'spa', tag: 'es', name: 'Spanish', nativeName: 'Español' },
  { code: 'rus', tag: 'ru', name: 'Russian', nativeName: 'Русский' },
  { code: 'por', tag: 'pt', name: 'Portuguese', nativeName: 'Português' },
  { code: 'nld', tag: 'nl', name: 'Dutch', nativeName: 'Nederlands' },
  { code: 'tur', tag: 'tr', name: 'Turkish', nativeName: 'Türkçe' },
  { code: 'pol', tag: 'pl', name: 'Polish', nativeName: 'Polski' },
  { code: 'swe', tag: 'sv', name: 'Swedish', nativeName: 'Svenska' },
  { code: 'nor', tag: 'no', name: 'Norwegian', nativeName: 'Norsk' },
  { code: 'jpn', tag: 'ja', name: 'Japanese', nativeName: '日本語' },
  { code: 'chi_sim', tag: 'zh-Hans', name: 'Simplified Chinese', nativeName: '简体中文' },
  { code: 'chi_tra', tag: 'zh-Hant', name: 'Traditional Chinese', nativeName: '繁體中文' },
  { code: 'ces', tag: 'cs', name: 'Czech', nativeName: 'Čeština' },
  { code: 'dan', tag: 'da', name: 'Danish', nativeName: 'Dansk' },
  { code: 'ell', tag: 'el', name: 'Greek', nativeName: 'Ελληνικά' },
  { code: 'hrv', tag: 'hr', name: 'Croatian', nativeName: 'Hrvatski' },
  { code: 'est', tag: 'et', name: 'Estonian', nativeName: 'Eesti' },
  { code: 'ukr', tag: 'uk', name: 'Ukrainian', nativeName: 'Українська' },
] as const;

export type Language = (typeof LANGUAGES)[number];
export type LanguageCode = Language['code'];

export const languageCodeSchema = z.enum(LANGUAGES.map(({ code }) => code));
