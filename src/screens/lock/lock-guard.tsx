import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/atoms/logo';
import { Screen } from '@/components/molecules/screen';
import { Coverable } from '@/components/organisms/coverable';
import { useAppSelector } from '@/store/hooks';
import { selectIsLocked, selectShouldHideContent } from '@/store/lock/lock-slice';

import { LockScreen } from './lock-screen';

/** What the app switcher shows, and the first frame after a return that may lock the app. */
function BackgroundCover(): ReactElement {
  return (
    <Screen>
      <View style={styles.center}>
        <Logo width={88} />
      </View>
    </Screen>
  );
}

export function LockGuard({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useAppSelector(selectIsLocked);
  const shouldHideContent = useAppSelector(selectShouldHideContent);
  const cover = isLocked ? <LockScreen /> : <BackgroundCover />;
  return <Coverable cover={shouldHideContent && cover}>{children}</Coverable>;
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
