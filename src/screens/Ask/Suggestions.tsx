import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Artwork } from '../../../libs/components/Art/ArtworkBackground';
import { ArtworkTile } from '../../../libs/components/Art/ArtworkTile';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { getDeityArtwork } from '../../../libs/core/deities/deities';
import { useToday } from '../../../libs/core/hooks/useClock';
import { countDaysBetween } from '../../../libs/panchang';
import { useAppNavigation } from '../../navigation/routes';
import { useUpcomingFestival } from '../Festivals/useUpcomingFestival';

interface Suggestion {
  question: string;
  hint: string;
  artwork: Artwork;
  childMode?: boolean;
}

/** Questions to begin with. One fills the input and is not sent, so that a stray tap costs no message. */
export function Suggestions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const festival = useUpcomingFestival();
  const days = countDaysBetween(useToday(), festival.date);
  const suggestions: Suggestion[] = [
    {
      ...t('ask.suggestions.gita', { returnObjects: true }),
      artwork: getDeityArtwork('krishna'),
    },
    {
      question: t('ask.suggestions.festival.question', { name: festival.name }),
      hint:
        [t('common.today'), t('common.tomorrow')][days] ??
        t('ask.suggestions.festival.hint', { days }),
      artwork: festival.artwork,
    },
    {
      ...t('ask.suggestions.mantra', { returnObjects: true }),
      artwork: { gradient: 'amber', motif: 'motif-sunrise' },
    },
    {
      ...t('ask.suggestions.child', { returnObjects: true }),
      artwork: getDeityArtwork('ganesha'),
      childMode: true,
    },
  ];
  return (
    <ListCard>
      {suggestions.map(({ question, hint, artwork, childMode }) => (
        <ListRow
          key={question}
          title={question}
          subtitle={hint}
          leading={<ArtworkTile artwork={artwork} size={42} />}
          trailing={null}
          onPress={() =>
            navigation.navigate('Conversation', { draft: question, childMode })
          }
        />
      ))}
    </ListCard>
  );
}
