import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const SearchAccessory = memo(function SearchAccessory({ isEmpty, onChangeText }) {
  const { getText } = useLocale();
  return (
    <View style={styles.accessory}>
      {isEmpty ? (
        <Icon name="search" color="secondary" />
      ) : (
        <IconButton icon="x" label={getText('common.clear')} onPress={() => onChangeText('')} />
      )}
    </View>
  );
});

export const SearchField = memo(function SearchField({ label, value, onChangeText, testID }) {
  return (
    <Field label={label}>
      <View style={styles.container}>
        <Input
          label={label}
          value={value}
          enterKeyHint="search"
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.input}
          onChangeText={onChangeText}
          testID={testID}
        />
        <SearchAccessory isEmpty={value === ''} onChangeText={onChangeText} />
      </View>
    </Field>
  );
});

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingEnd: MIN_TOUCH_SIZE },
  accessory: { position: 'absolute', end: 0, width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
