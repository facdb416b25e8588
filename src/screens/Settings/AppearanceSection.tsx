import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../libs/components/Card/Card';
import { SegmentedControl } from '../../../libs/components/Form/SegmentedControl';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { useAppDispatch, useAppSelector } from '../../../libs/redux/hooks';
import { settingsChanged } from '../../../libs/redux/reducers/settingsSlice';
import { ACCENT_NAMES, TEXT_SCALES } from '../../../libs/styles';
import { AccentSwatch } from './AccentSwatch';

const SMALLEST_SAMPLE_SIZE = 12;
const SAMPLE_SIZE_STEP = 3;

export function AppearanceSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  return (
    <>
      <SectionHeader title={t('settings.appearance')} isSubtle />
      <Card style={styles.card}>
        <SegmentedControl
          label={t('settings.theme')}
          segments={[
            {
              value: 'light',
              label: t('settings.themes.light'),
              icon: 'white-balance-sunny',
            },
            {
              value: 'dark',
              label: t('settings.themes.dark'),
              icon: 'weather-night',
            },
            {
              value: 'system',
              label: t('settings.themes.system'),
              icon: 'cellphone',
            },
          ]}
          value={settings.themePreference}
          onChange={themePreference =>
            dispatch(settingsChanged({ themePreference }))
          }
        />
        <View
          role="radiogroup"
          aria-label={t('settings.accent')}
          style={styles.swatches}
        >
          {ACCENT_NAMES.map(accentName => (
            <AccentSwatch
              key={accentName}
              accentName={accentName}
              isSelected={accentName === settings.accentName}
              onSelect={() => dispatch(settingsChanged({ accentName }))}
            />
          ))}
        </View>
        <SegmentedControl<number>
          label={t('settings.textSize')}
          segments={TEXT_SCALES.map((value, index) => ({
            value,
            label: t('settings.textSample'),
            accessibilityLabel: `${t('settings.textSize')} ${Math.round(value * 100)}%`,
            labelStyle: {
              fontSize: SMALLEST_SAMPLE_SIZE + index * SAMPLE_SIZE_STEP,
              lineHeight: 32,
            },
          }))}
          value={settings.textScale}
          onChange={textScale => dispatch(settingsChanged({ textScale }))}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  swatches: { flexDirection: 'row', justifyContent: 'space-between' },
});
