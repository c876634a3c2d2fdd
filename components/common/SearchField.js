import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ label, value, onChangeText, testID }) {
  const { getText, direction } = useLocale();
  return (
    <Field label={label}>
      <View style={styles.container}>
        <Input
          label={label}
          value={value}
          enterKeyHint="search"
          autoCorrect={false}
          autoCapitalize="none"
          style={styles[direction]}
          onChangeText={onChangeText}
          testID={testID}
        />
        <View style={styles.accessory}>
          {value === '' ? (
            <Icon name="search" color="secondary" />
          ) : (
            <IconButton icon="x" label={getText('common.clear')} onPress={() => onChangeText('')} />
          )}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  ltr: { paddingRight: MIN_TOUCH_SIZE },
  rtl: { paddingLeft: MIN_TOUCH_SIZE },
  accessory: { position: 'absolute', end: 0, width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
