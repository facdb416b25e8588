import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PickerField } from '../../../libs/components/Form/PickerField';
import { OptionSheet } from '../../../libs/components/Sheet/OptionSheet';
import { useIsPremium } from '../../../libs/core/hooks/useIsPremium';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import { formatTrackTime } from '../../../libs/core/tracks/trackFormat';
import { isTrackLocked } from '../../../libs/core/tracks/tracks';
import { getLocalizedField } from '../../../libs/localization';
import { useTracks } from '../Listen/useTracks';

interface TrackFieldProps {
  trackId: string | null;
  onChange: (track: { id: string; title: string } | null) => void;
}

export function TrackField({
  trackId,
  onChange,
}: TrackFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isPremium = useIsPremium();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // A Gita minute explains one verse and is rarely a daily practice. The Player can still link it.
  const tracks = useTracks()
    .filter(({ id, category }) => category !== 'gita_minute' || id === trackId)
    .map(track => ({
      value: track.id,
      label: getLocalizedField(track, 'title', language),
      description: isTrackLocked(track, isPremium)
        ? t('routine.form.premiumTrack', {
            time: formatTrackTime(track.durationSec),
          })
        : formatTrackTime(track.durationSec),
    }));

  function findTrack(id: string | null): { id: string; title: string } | null {
    const track = tracks.find(({ value }) => value === id);
    return track ? { id: track.value, title: track.label } : null;
  }

  return (
    <>
      <PickerField
        label={t('routine.form.track')}
        value={findTrack(trackId)?.title ?? null}
        placeholder={t('routine.form.noTrack')}
        icon="headphones"
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <OptionSheet<string | null>
          title={t('routine.form.track')}
          options={[
            { value: null, label: t('routine.form.noTrack') },
            ...tracks,
          ]}
          selectedValue={trackId}
          onSelect={id => onChange(findTrack(id))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
