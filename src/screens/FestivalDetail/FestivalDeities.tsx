import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '../../../libs/components/Card/Callout';
import { Chip } from '../../../libs/components/Chip/Chip';
import { SectionHeader } from '../../../libs/components/List/SectionHeader';
import { Sheet } from '../../../libs/components/Sheet/Sheet';
import {
  DEITIES,
  type Deity,
  getDeityArtwork,
} from '../../../libs/core/deities/deities';
import { getFestival } from '../../../libs/core/festivals/catalog';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { getLocalizedField } from '../../../libs/localization';
import { DeityIntroduction } from '../Festivals/DeityIntroduction';

export function FestivalDeities({
  festivalId,
}: {
  festivalId: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const [openDeity, setOpenDeity] = useState<Deity | null>(null);
  const deities = getFestival(festivalId).deityIds.flatMap(deityId =>
    DEITIES.filter(({ id }) => id === deityId),
  );
  if (deities.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('festivals.detail.deities')} />
      <View style={styles.chips}>
        {deities.map(deity => (
          <Chip
            key={deity.id}
            label={getLocalizedField(deity, 'name', language)}
            art={getDeityArtwork(deity.id).motif}
            onPress={() => setOpenDeity(deity)}
          />
        ))}
      </View>
      {openDeity && (
        <Sheet onClose={() => setOpenDeity(null)}>
          <DeityIntroduction deity={openDeity} />
          <Callout
            icon="teddy-bear"
            title={t('festivals.detail.forChildren')}
            text={getLocalizedField(openDeity, 'childDescription', language)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
