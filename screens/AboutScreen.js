import { Image, StyleSheet, View } from 'react-native';
import logo from '../assets/images/logo.png';
import { AppText, Card, Screen, SectionTitle } from '../components/common';
import { CREDITS } from '../constants/credits';
import { RADIUS } from '../constants/themes';
import { useDevice } from '../hooks/useDevice';
import { useLocale } from '../hooks/useLocale';

export function AboutScreen() {
  const { system } = useDevice();
  const { getText } = useLocale();
  return (
    <Screen title={getText('about.title')} testID="about-screen">
      <Card>
        <Image source={logo} style={styles.logo} aria-hidden />
        <View>
          <AppText variant="heading" isBold isCentered>
            {getText('appName')}
          </AppText>
          <AppText variant="label" color="secondary" isCentered testID="app-version">
            {getText('about.version', { version: system.appVersion })}
          </AppText>
        </View>
        <AppText variant="label" isCentered>
          {getText('about.summary')}
        </AppText>
      </Card>
      <SectionTitle>{getText('about.credits')}</SectionTitle>
      <Card>
        {Object.entries(CREDITS).map(([topic, credit]) => (
          <View key={topic} accessible>
            <AppText variant="label" isBold>
              {getText(`about.topics.${topic}`)}
            </AppText>
            <AppText variant="caption" color="secondary" accessibilityLanguage="en">
              {credit}
            </AppText>
          </View>
        ))}
      </Card>
      <AppText variant="caption" color="secondary">
        {getText('about.modelLabelled')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 72, height: 72, alignSelf: 'center', borderRadius: RADIUS.card },
});
