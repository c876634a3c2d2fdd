import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, SPACING } from '../../constants/themes';
import { useLocale } from '../../hooks/useLocale';
import { AppText } from './AppText';
import { HeaderBackground } from './HeaderBackground';
import { IconButton } from './IconButton';

function BackButton() {
  const navigation = useNavigation();
  const { getText } = useLocale();
  return (
    <IconButton
      icon="back"
      label={getText('common.back')}
      onPress={() => navigation.goBack()}
      testID="header-back"
    />
  );
}

/** `actionWidth` is reserved on both sides, so that the title stays centred. */
export const Header = memo(function Header({
  title,
  startAction = <BackButton />,
  endAction,
  actionWidth = MIN_TOUCH_SIZE,
}) {
  const { top } = useSafeAreaInsets();
  const height = HEADER_HEIGHT + top;
  return (
    <View style={[styles.header, { height, paddingTop: top }]}>
      <HeaderBackground height={height} />
      <View style={{ minWidth: actionWidth }}>{startAction}</View>
      <AppText role="heading" variant="header" isBold isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.endAction, { minWidth: actionWidth }]}>{endAction}</View>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
  title: { flex: 1 },
  endAction: { alignItems: 'flex-end' },
});
