import { View } from 'react-native';
import { RADIUS } from '../../constants/themes';
import { createStylesHook } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

export function SwitchRow({ value, onChange, ...props }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]}>
        <Icon name={value ? 'check' : 'x'} size={14} color={value ? 'accent' : 'card'} />
      </View>
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      accessory={toggle}
      onPress={() => onChange(!value)}
      {...props}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: {
    width: 50,
    padding: 2,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.secondary,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent, borderColor: colors.accent },
  thumb: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.secondary,
  },
  thumbOn: { backgroundColor: colors.onAccent },
}));
