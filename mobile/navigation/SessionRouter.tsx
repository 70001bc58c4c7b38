import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { FailureView } from '../components/layout/FailureView';
import { ActionButton } from '../components/ui/ActionButton';
import { useAppServices } from '../hooks/useServices';

import type { SessionLinking } from './linking';
import { MemberProvider } from './MemberProvider';
import { RootNavigator } from './RootNavigator';

interface SessionRouterProps {
  linking: SessionLinking;
}

/** Shows the screens that belong to the state of the session. */
export function SessionRouter({ linking }: SessionRouterProps): ReactElement | null {
  const { session, device } = useAppServices();
  const state = useStore(session.store);

  useEffect(() => {
    void session.restoreSession();
  }, [session]);

  useEffect(() => {
    if (state.status !== 'loading') device.lifecycle.hideSplashScreen();
  }, [device, state.status]);

  switch (state.status) {
    case 'loading':
      return null;
    case 'unreadable':
      return (
        <FailureView
          title="Your surveys could not be opened"
          message="Nothing was deleted. Unlock the phone, check that it has free storage, and try again."
          actionLabel="Try again"
          onAction={() => void session.restoreSession()}
        >
          <ActionButton mode="text" label="Sign in again" onPress={() => void session.signOut()} />
        </FailureView>
      );
    case 'signedOut':
      return <RootNavigator isSignedIn={false} linking={linking.signedOut} />;
    case 'signedIn':
      return (
        <MemberProvider key={state.context.memberId} context={state.context}>
          <RootNavigator isSignedIn linking={linking.signedIn} />
        </MemberProvider>
      );
  }
}
