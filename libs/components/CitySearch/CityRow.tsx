import type { ReactElement } from 'react';

import type { City } from '../../core/cities';
import { getCityName, getCityRegion } from '../../core/format/cityNames';
import { useFormatters } from '../../core/hooks/useFormatters';
import { useLanguage } from '../../core/hooks/useLanguage';
import { useServices } from '../../core/providers/ServicesProvider';
import { CheckCircle } from '../Form/CheckCircle';
import { Icon } from '../Icon/Icon';
import { ListRow } from '../List/ListRow';

interface CityRowProps {
  city: City;
  isSelected?: boolean;
  onPress?: () => void;
}

export function CityRow({
  city,
  isSelected = false,
  onPress,
}: CityRowProps): ReactElement {
  const { clock } = useServices();
  const language = useLanguage();
  const { formatTimeZone } = useFormatters(city.timeZone);
  return (
    <ListRow
      title={getCityName(city, language)}
      subtitle={`${getCityRegion(city, language)} · ${formatTimeZone(clock.getTime())}`}
      leading={<Icon name="map-marker-outline" color="accent" />}
      trailing={isSelected && <CheckCircle isChecked />}
      onPress={onPress}
    />
  );
}
