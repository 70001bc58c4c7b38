import { useNavigation } from '@react-navigation/native';
import { useContext, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MemberContextProvider } from '../../hooks/useServices';

import { AppHeader } from './AppHeader';
import { ConnectionBanner } from './ConnectionBanner';

interface ScreenProps {
  title: string;
  subtitle?: string;
  /** Memoize it on a screen that renders on each keystroke. */
  headerAction?: ReactNode;
  /** A `ScrollContent` or a `ListContent`, and optionally an `ActionBar`. */
  children: ReactNode;
}

/** The frame of every screen: header, connection banner and side insets. */
export function Screen({ title, subtitle, headerAction, children }: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const isSignedIn = useContext(MemberContextProvider) !== null;
  const { left, right } = useSafeAreaInsets();

  useLayoutEffect(() => {
    navigation.setOptions({
      header: ({ back }: { back?: object }) => (
        <AppHeader
          title={title}
          subtitle={subtitle}
          action={headerAction}
          onBack={back && (() => navigation.goBack())}
        />
      ),
    });
  }, [navigation, title, subtitle, headerAction]);

  return (
    <View className="flex-1 bg-background" style={{ paddingLeft: left, paddingRight: right }}>
      {isSignedIn && <ConnectionBanner />}
      {children}
    </View>
  );
}
