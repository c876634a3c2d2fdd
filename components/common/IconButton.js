import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/themes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, ...props }) {
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
