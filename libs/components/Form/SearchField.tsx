import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../Button/IconButton';
import { Icon } from '../Icon/Icon';
import type { AppTextInputProps } from './AppTextInput';
import { TextField } from './TextField';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps extends AppTextInputProps {
  placeholder: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { placeholder, value, onChangeText } = props;
  return (
    <TextField
      aria-label={placeholder}
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      leading={<Icon name="magnify" color="textSecondary" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              icon="close-circle"
              label={t('common.clear')}
              variant="plain"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -10 },
});
