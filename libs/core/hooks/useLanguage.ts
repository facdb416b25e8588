import { useAppSelector } from '../../redux/hooks';
import { useServices } from '../providers/ServicesProvider';
import type { Language } from '../services';

/** Returns the chosen language, or the device's until the user has chosen one. */
export function useLanguage(): Language {
  const { device } = useServices();
  return (
    useAppSelector(state => state.settings.language) ?? device.getLanguage()
  );
}
