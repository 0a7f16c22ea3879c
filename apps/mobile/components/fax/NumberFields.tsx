import { parseDigits } from 'libphonenumber-js';
import { useEffect, useState, type ReactNode } from 'react';

import {
  displayNumber,
  readNumber,
  tidied,
  withCountry,
  withText,
  type NumberEntry,
} from '../../lib/features/fax/number';
import { strings } from '../../lib/i18n';
import { Banner } from '../ui/Banner';
import { TextField } from '../ui/TextField';
import { CountryField } from './CountryField';

type Props = { entry: NumberEntry; onChange: (entry: NumberEntry) => void };

/** Every number is too short at first, so complaints wait for a pause in the typing. */
const PAUSE_MS = 900;

const words = strings.fax;

export function NumberFields({ entry, onChange }: Props): ReactNode {
  const { number, problem, doubtful } = readNumber(entry);
  // Regrouping on blur is not typing: hiding a complaint then would move what is being tapped.
  const digits = parseDigits(entry.text);
  const [pausedAt, setPausedAt] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(digits), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [digits]);
  const paused = pausedAt === digits;

  return (
    <>
      <CountryField
        country={entry.country}
        onChange={(country) => onChange(withCountry(entry, country))}
      />
      <TextField
        label={words.number}
        inputMode="tel"
        autoComplete="off"
        returnKeyType="done"
        value={entry.text}
        hint={number ? words.dials(displayNumber(number)) : words.numberHint}
        error={paused ? problem : null}
        onChangeText={(text) => onChange(withText(entry, text))}
        onBlur={() => onChange(tidied(entry))}
      />
      {paused && doubtful && <Banner tone="warning" message={words.doubtful} />}
    </>
  );
}
