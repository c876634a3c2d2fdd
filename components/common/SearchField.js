import { startTransition, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { Field } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

export function SearchField({ label, onSearch, testID }) {
  const { getText } = useLocale();
  const [value, setValue] = useState('');

  function handleChangeText(text) {
    setValue(text);
    // The results render in a transition, which the next keystroke can interrupt.
    startTransition(() => onSearch(text));
  }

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
          onChangeText={handleChangeText}
          testID={testID}
        />
        <View style={styles.accessory}>
          {value === '' ? (
            <Icon name="search" color="secondary" />
          ) : (
            <IconButton
              icon="x"
              label={getText('common.clear')}
              onPress={() => handleChangeText('')}
            />
          )}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingEnd: MIN_TOUCH_SIZE },
  accessory: { position: 'absolute', end: 0, width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
