import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Card } from '@/components/atoms/card';
import { Icon } from '@/components/atoms/icon';
import { Screen } from '@/components/molecules/screen';
import { ScreenBody } from '@/components/molecules/screen-body';
import { ScreenHeader } from '@/components/molecules/screen-header';
import { SPACING } from '@/constants/theme';
import type { StackRoutes } from '@/navigation/routes';

type LegalScreenProps = NativeStackScreenProps<StackRoutes, 'Legal'>;

export function LegalScreen({ navigation, route }: LegalScreenProps): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  const sections = t(`legal.${document}.sections`, { returnObjects: true });

  return (
    <Screen>
      <ScreenHeader title={t(`legal.${document}.title`)} onBack={navigation.goBack} />
      <ScreenBody contentStyle={styles.content}>
        <Card style={styles.summary}>
          <Icon name={document === 'privacy' ? 'shield' : 'document'} size={28} />
          <AppText variant="title">{t(`legal.${document}.summary`)}</AppText>
        </Card>
        {sections.map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <AppText role="heading" variant="overline">
              {heading}
            </AppText>
            <AppText>{text}</AppText>
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xxl },
  summary: { gap: SPACING.md },
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.xs },
});
