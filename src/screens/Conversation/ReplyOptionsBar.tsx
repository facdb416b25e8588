import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../libs/components/Chip/Chip';
import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';
import type { ReplyOptions } from '../../../libs/core/chat/conversation';
import { LANGUAGE_NAMES, LANGUAGES } from '../../../libs/localization';
import { QuotaMeter } from './QuotaMeter';

interface ReplyOptionsBarProps {
  options: ReplyOptions;
  onChange: (options: ReplyOptions) => void;
}

export function ReplyOptionsBar({
  options,
  onChange,
}: ReplyOptionsBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <SegmentedControl
        label={t('ask.options.language')}
        segments={LANGUAGES.map(language => ({
          value: language,
          label: t(`ask.options.${language}`),
          accessibilityLabel: LANGUAGE_NAMES[language],
          labelStyle: styles.languageLabel,
        }))}
        value={options.language}
        onChange={language => onChange({ ...options, language })}
        style={styles.languages}
      />
      <Chip
        label={t('ask.options.childMode')}
        icon="teddy-bear"
        isSelected={options.childMode}
        onPress={() => onChange({ ...options, childMode: !options.childMode })}
      />
      <View style={styles.meter}>
        <QuotaMeter />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  languages: { padding: 2 },
  languageLabel: { minWidth: 24 },
  meter: { flexGrow: 1, alignItems: 'flex-end' },
});
