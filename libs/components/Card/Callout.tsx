import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADII } from '../../styles';
import { AppText } from '../AppText/AppText';
import { Icon, type IconName } from '../Icon/Icon';

interface CalloutProps {
  icon: IconName;
  title: string;
  text: string;
}

/** A tinted box for a lesson or a piece of guidance. */
export function Callout({ icon, title, text }: CalloutProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.callout}>
      <View style={styles.heading}>
        <Icon name={icon} size={18} color="accent" />
        <AppText variant="label" color="accent" role="heading">
          {title}
        </AppText>
      </View>
      <AppText>{text}</AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  callout: {
    backgroundColor: colors.accentContainer,
    borderRadius: RADII.list,
    padding: 16,
    gap: 2,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
