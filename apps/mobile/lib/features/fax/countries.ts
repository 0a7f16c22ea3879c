import names from 'countries-list/minimal/countries.en.min.json';
import nativeNames from 'countries-list/minimal/countries.native.min.json';
import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  type CountryCode,
} from 'libphonenumber-js';

export interface Country {
  value: CountryCode;
  label: string;
  /** The calling code, with its plus. */
  detail: string;
  keywords: string;
}

const EVERYDAY_NAMES: Partial<Record<CountryCode, string>> = {
  AE: 'UAE',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, America',
};

export function countryOf(value: CountryCode): Country {
  const keywords = `${nativeNames[value]} ${EVERYDAY_NAMES[value] ?? ''}`;
  return { value, label: names[value], detail: `+${getCountryCallingCode(value)}`, keywords };
}

/** By name, after the one that is chosen now. */
export function countriesFrom(chosen: CountryCode): Country[] {
  const collator = new Intl.Collator('en');
  const others = getCountries()
    .filter((code) => code !== chosen)
    .map(countryOf);
  return [countryOf(chosen), ...others.sort((a, b) => collator.compare(a.label, b.label))];
}

export function countryOfRegion(region: string | null): CountryCode {
  return region && isSupportedCountry(region) ? region : 'US';
}
