import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/atoms/app-text';
import { Touchable } from '@/components/atoms/touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/theme';

const DOCUMENTS = ['terms', 'privacy'] as const;

/** `onLeave` closes the sheet, which would cover the page that a link opens. */
export function RenewalTerms({ onLeave }: { onLeave(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.terms}>
      <AppText variant="caption" isCentered>
        {t('paywall.renewal')}
      </AppText>
      <View style={styles.links}>
        {DOCUMENTS.map((document) => (
          <Touchable
            key={document}
            role="link"
            style={styles.link}
            onPress={() => {
              onLeave();
              navigation.navigate('Legal', { document });
            }}
          >
            <AppText variant="caption" style={styles.linkText}>
              {t(`paywall.${document}`)}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  links: { flexDirection: 'row', justifyContent: 'center' },
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  linkText: { textDecorationLine: 'underline' },
});
