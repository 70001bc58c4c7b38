import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';

import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { useAction } from '../../../hooks/useAction';
import { useMember, useMemberContext } from '../../../hooks/useServices';
import { setEmailNotifications } from '../../../services/account/profileChanges';

const LABEL = 'E-mail notifications';

export function EmailSwitchRow(): ReactElement {
  const context = useMemberContext();
  const { emailNotifications } = useMember();
  const [requestedValue, setRequestedValue] = useState(emailNotifications);
  const toggle = useAction(() => {
    setRequestedValue(!emailNotifications);
    return setEmailNotifications(context, !emailNotifications);
  });
  const isOn = toggle.isPending ? requestedValue : emailNotifications;

  return (
    <TouchableRipple
      accessibilityRole="switch"
      accessibilityLabel={LABEL}
      aria-checked={isOn}
      onPress={() => toggle.start()}
    >
      <View className="flex-row items-center gap-4 px-4 py-2">
        <Icon name="email-outline" color="primary" />
        <View className="flex-1">
          <AppText>{LABEL}</AppText>
          <AppText variant="detail" color="muted">
            Your alerts outside the app
          </AppText>
        </View>
        {/* The whole row is the control, so the switch only shows its state. */}
        <View aria-hidden style={{ pointerEvents: 'none' }}>
          <Switch value={isOn} />
        </View>
      </View>
    </TouchableRipple>
  );
}
