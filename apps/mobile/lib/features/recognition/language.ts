import { LANGUAGES, type Language, type LanguageCode } from '@flatleaf/contract/languages';

/** The one language that ships inside the app. */
export const BUILT_IN: LanguageCode = 'eng';

const byCode = Object.fromEntries(LANGUAGES.map((language) => [language.code, language]));

export function languageOf(code: LanguageCode): Language {
  return byCode[code];
}

/** The language of a device that is set to this BCP 47 tag, or English if it is none of ours. */
export function languageForLocale(locale: string): LanguageCode {
  const [primary] = locale.toLowerCase().split('-');
  if (primary === 'zh') return /^zh-(hant|tw|hk|mo)\b/i.test(locale) ? 'chi_tra' : 'chi_sim';
  if (primary === 'nb' || primary === 'nn') return 'nor';
  return LANGUAGES.find(({ tag }) => tag === primary)?.code ?? BUILT_IN;
}
