import type { ReactElement } from 'react';

import { deleteOtherSessions } from '../../../api/account';
import { useConfirmation } from '../../../components/feedback/Confirmation';
import { useToast } from '../../../components/feedback/Toast';
import { LinkRow } from '../../../components/ui/LinkRow';
import { useAction } from '../../../hooks/useAction';
import { useMemberContext } from '../../../hooks/useServices';

const CONFIRMATION = {
  title: 'Sign out other devices?',
  message:
    'You stay signed in here. Work that another device has not uploaded stays there until you sign in on it again.',
  confirmLabel: 'Sign them out',
};

export function OtherDevicesRow(): ReactElement {
  const { http } = useMemberContext();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const signOutDevices = useAction(async () => {
    if (!(await requestConfirmation(CONFIRMATION))) return;
    await deleteOtherSessions(http);
    showToast('Your other devices are signed out');
  });

  return (
    <LinkRow
      icon="cellphone-off"
      title="Sign out other devices"
      trailingIcon={null}
      onPress={signOutDevices.start}
    />
  );
}
