import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckCircle } from '../Form/CheckCircle';
import type { IconName } from '../Icon/Icon';
import { IconBox } from '../Icon/IconBox';
import { ListRow } from '../List/ListRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  /** Makes the options radio buttons. Leave it undefined for a menu of actions. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  /** Called before `onSelect` too. The caller unmounts the sheet here. */
  onClose: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const isMenu = selectedValue === undefined;
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.options}>
        {options.map(({ value, label, description, icon, isDestructive }) => (
          <ListRow
            key={String(value)}
            role={isMenu ? 'button' : 'radio'}
            aria-checked={isMenu ? undefined : value === selectedValue}
            title={label}
            titleColor={isDestructive ? 'danger' : 'textPrimary'}
            subtitle={description}
            leading={
              icon && (
                <IconBox
                  name={icon}
                  tone={isDestructive ? 'danger' : 'accent'}
                />
              )
            }
            trailing={
              !isMenu && <CheckCircle isChecked={value === selectedValue} />
            }
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  options: { marginHorizontal: -16 },
});
