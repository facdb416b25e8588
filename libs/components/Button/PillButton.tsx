import type { PropsWithChildren, ReactElement } from 'react';

import { createThemedStyles, getHitSlop, RADII } from '../../styles';
import { Touchable } from '../Touchable/Touchable';

const HEIGHT = 40;

interface PillButtonProps {
  /** The name that a screen reader announces. */
  label: string;
  onPress: () => void;
}

/** A raised pill for a screen's header, with free content. */
export function PillButton({
  label,
  onPress,
  children,
}: PropsWithChildren<PillButtonProps>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      onPress={onPress}
      aria-label={label}
      hitSlop={getHitSlop(HEIGHT)}
      style={styles.pill}
    >
      {children}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ raisedSurface }) => ({
  pill: {
    ...raisedSurface,
    minHeight: HEIGHT,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
}));
