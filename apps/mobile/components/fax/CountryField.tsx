import type { CountryCode } from 'libphonenumber-js';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../context/AppearanceContext';
import { countriesFrom, countryOf } from '../../lib/features/fax/countries';
import { strings } from '../../lib/i18n';
import { radii } from '../../lib/theme/tokens';
import { Icon } from '../ui/Icon';
import { layout } from '../ui/layout';
import { PickerSheet } from '../ui/PickerSheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

type Props = { country: CountryCode; onChange: (country: CountryCode) => void };

const words = strings.fax;

export function CountryField({ country, onChange }: Props): ReactNode {
  const { card, hairline, secondary } = usePalette();
  const [picking, setPicking] = useState(false);
  const { label, detail } = countryOf(country);
  return (
    <View style={styles.field}>
      <Text variant="label" weight={600}>
        {words.country}
      </Text>
      <Touchable
        aria-label={words.countryNamed(label, detail)}
        onPress={() => setPicking(true)}
        style={[layout.row, styles.box, { backgroundColor: card, borderColor: hairline }]}
      >
        <Text variant="row" style={layout.fill}>
          {label}
        </Text>
        <Text variant="row" weight={600} tone="fax">
          {detail}
        </Text>
        <Icon name="chevron-down" size={18} colour={secondary} />
      </Touchable>
      {picking && (
        <PickerSheet
          title={words.country}
          searchLabel={words.searchCountries}
          options={countriesFrom(country)}
          selected={country}
          onChoose={(chosen) => {
            setPicking(false);
            onChange(chosen);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { paddingHorizontal: 12, paddingVertical: 11, borderWidth: 1, borderRadius: radii.chip },
});
