import type { ReactNode } from 'react';
import { usePalette } from '../../context/AppearanceContext';
import { strings } from '../../lib/i18n';
import { radii } from '../../lib/theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

type Props = {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  const { secondary } = usePalette();
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      radius={radii.card}
      leading={<Icon name="magnify" size={20} colour={secondary} />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="neutral"
            label={strings.common.clearSearch}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
