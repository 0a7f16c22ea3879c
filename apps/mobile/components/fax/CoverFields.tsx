import type { ComponentProps, ReactNode } from 'react';

import type { FaxForm } from '../../hooks/useFaxForm';
import { strings } from '../../lib/i18n';
import { TextField } from '../ui/TextField';

type Props = { form: FaxForm };

const words = strings.fax;

export function CoverFields({ form }: Props): ReactNode {
  const field = (name: keyof FaxForm['cover']): ComponentProps<typeof TextField> => ({
    label: words[name],
    value: form.cover[name],
    error: form.coverProblems[name]?.[0],
    onChangeText: (text) => form.changeCover({ [name]: text }),
  });
  return (
    <>
      <TextField {...field('coverNote')} multiline hint={words.noteHint} />
      {form.hasCover && (
        <>
          <TextField {...field('senderName')} autoComplete="name" autoCapitalize="words" />
          <TextField
            {...field('senderNumber')}
            inputMode="tel"
            autoComplete="tel"
            returnKeyType="done"
            hint={words.senderHint}
          />
        </>
      )}
    </>
  );
}
