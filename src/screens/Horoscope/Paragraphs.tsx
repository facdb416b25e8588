import type { ReactElement } from 'react';

import { AppText } from '../../../libs/components/AppText/AppText';
import type { TextVariant } from '../../../libs/styles';

/** Plain text from the server, with the parent's gap between its paragraphs. */
export function Paragraphs({
  text,
  variant,
}: {
  text: string;
  variant?: TextVariant;
}): ReactElement {
  return (
    <>
      {text.split(/\s*\n\s*/).map((paragraph, index) => (
        <AppText key={index} variant={variant}>
          {paragraph}
        </AppText>
      ))}
    </>
  );
}
