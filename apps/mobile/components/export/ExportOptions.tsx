import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportForm } from '../../hooks/useExportForm';
import { strings } from '../../lib/i18n';
import { InputBox } from '../ui/InputBox';
import { LiveText } from '../ui/LiveText';
import { ChoiceLine } from './ChoiceLine';
import { OptionLine } from './OptionLine';

const words = strings.export;

type Props = { form: ExportForm; printing: boolean; several: boolean };

export function ExportOptions({ form, printing, several }: Props): ReactNode {
  const { choices, change, excerpts, rangeProblem } = form;
  const scan = excerpts.at(0)?.scan;
  const tone = printing ? 'print' : 'brand';
  return (
    <View style={styles.lines}>
      {!printing && !several && (
        <OptionLine label={words.name}>
          <InputBox
            aria-label={words.name}
            value={choices.name}
            placeholder={scan?.title}
            returnKeyType="done"
            onChangeText={(name) => change({ name })}
          />
        </OptionLine>
      )}
      <View>
        {!printing && (
          <ChoiceLine
            label={words.format}
            names={words.formats}
            tone={tone}
            value={choices.format}
            onChange={(format) => change({ format })}
          />
        )}
        <ChoiceLine
          label={words.quality}
          names={words.qualities}
          tone={tone}
          value={choices.quality}
          onChange={(quality) => change({ quality })}
        />
        <ChoiceLine
          label={words.paper}
          names={words.papers}
          tone={tone}
          value={choices.paper}
          onChange={(paper) => change({ paper })}
        />
        {!printing && choices.format === 'pdf' && form.unread && (
          <ChoiceLine
            label={words.text}
            names={words.texts}
            tone={tone}
            value={choices.text}
            onChange={(text) => change({ text })}
          />
        )}
      </View>
      {!several && scan && scan.pageOrder.length > 1 && (
        <OptionLine label={words.range}>
          <InputBox
            aria-label={words.range}
            value={choices.range}
            placeholder={words.rangeExample}
            invalid={rangeProblem !== null}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={(range) => change({ range })}
          />
        </OptionLine>
      )}
      {rangeProblem && (
        <LiveText role="alert" variant="detail" tone="danger">
          {rangeProblem}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: 4 } });
