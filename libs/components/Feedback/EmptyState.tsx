import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Art, type ArtName } from '../Art/Art';
import { Mandala } from '../Art/Mandala';
import { Button, type ButtonProps } from '../Button/Button';
import { Icon, type IconName } from '../Icon/Icon';

interface EmptyStateProps {
  title: string;
  message: string;
  art?: ArtName;
  icon?: IconName;
  action?: ButtonProps;
}

/** A motif or icon in a mandala, a headline, one sentence and one action. */
export function EmptyState({
  title,
  message,
  art,
  icon,
  action,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <Mandala size={184} color="accent">
        <View style={styles.disc}>
          {art && <Art name={art} size={68} color="accent" />}
          {icon && <Icon name={icon} size={40} color="accent" />}
        </View>
      </Mandala>
      <AppText
        role="heading"
        variant="headline"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 16,
    paddingVertical: 16,
  },
  disc: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.accentContainer,
  },
  title: { marginTop: 12 },
  action: { marginTop: 16 },
}));
