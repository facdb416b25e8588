import type { ReactElement } from 'react';

import { Screen } from '../../../libs/components/Screen/Screen';
import { ScreenHeader } from '../../../libs/components/Screen/ScreenHeader';

export function AboutScreen(): ReactElement {
  return <Screen header={<ScreenHeader />} />;
}
