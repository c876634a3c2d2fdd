import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';

/** Sets the layout direction of a subtree from the mode. I18nManager would require a restart. */
export function DirectionView({ style, ...props }) {
  const { direction, mode } = useLocale();
  return <View style={[style, { direction }]} dir={direction} lang={mode} {...props} />;
}
