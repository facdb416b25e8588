import type { ReactElement } from 'react';

import { AppText } from '../../../libs/components/AppText/AppText';
import { useLanguage } from '../../../libs/core/hooks/useLanguage';
import type { TrackLine } from '../../../libs/core/tracks/catalog';
import type { ColorName } from '../../../libs/styles';

interface LineTextProps {
  line: TrackLine;
  variant: 'verse' | 'lyrics';
  color: ColorName;
}

/** A sung line with its romanisation, or a spoken line in the app's language. */
export function LineText({
  line,
  variant,
  color,
}: LineTextProps): ReactElement {
  const language = useLanguage();
  if (line.romanisation === null) {
    return (
      <AppText variant="bodyLarge" color={color} align="center">
        {language === 'hi' ? (line.textHi ?? line.text) : line.text}
      </AppText>
    );
  }
  return (
    <>
      <AppText variant={variant} color={color} align="center">
        {line.text}
      </AppText>
      <AppText variant="transliteration" color={color} align="center">
        {line.romanisation}
      </AppText>
    </>
  );
}
