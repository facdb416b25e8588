import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../libs/components/Button/Button';
import { EmptyState } from '../../../libs/components/Feedback/EmptyState';
import { IconBox } from '../../../libs/components/Icon/IconBox';
import { ListCard } from '../../../libs/components/List/ListCard';
import { ListRow } from '../../../libs/components/List/ListRow';
import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';
import { useFormatters } from '../../../libs/core/hooks/useFormatters';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { BirthDetails } from '../../../libs/core/kundli/birthDetails';
import { formatBirth } from '../../../libs/core/kundli/kundliText';
import { useAppSelector } from '../../../libs/redux/hooks';
import { selectPeople } from '../../../libs/redux/reducers/kundliSlice';
import { useAppNavigation } from '../../navigation/routes';
import type { TodayStackParams } from '../../navigation/stacks/TodayStack';

function PersonRow({ person }: { person: BirthDetails }): ReactElement {
  const navigation = useAppNavigation<TodayStackParams>();
  const formatters = useFormatters();
  const language = useLanguage();
  return (
    <ListRow
      leading={<IconBox name="rhombus-split-outline" tone="info" size={44} />}
      title={person.label}
      subtitle={formatBirth(person, formatters, language)}
      onPress={() =>
        navigation.navigate('Kundli', { birthDetailsId: person.id })
      }
    />
  );
}

export function KundliListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const people = useAppSelector(selectPeople);
  const openForm = (): void => navigation.navigate('BirthDetails');
  return (
    <Screen header={<ScreenHeader title={t('kundli.title')} />}>
      {people.length === 0 ? (
        <EmptyState
          art="motif-sunrise"
          title={t('kundli.list.emptyTitle')}
          message={t('kundli.list.emptyMessage')}
          action={{
            label: t('kundli.list.addFirst'),
            icon: 'plus',
            onPress: openForm,
          }}
        />
      ) : (
        <>
          <ListCard>
            {people.map(person => (
              <PersonRow key={person.id} person={person} />
            ))}
          </ListCard>
          <Button
            variant="tonal"
            icon="plus"
            label={t('kundli.list.add')}
            onPress={openForm}
          />
        </>
      )}
    </Screen>
  );
}
