import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import type { PushMessage } from '../core/device/pushGateway';
import { markNotificationsRead } from '../services/notifications/markNotificationsRead';
import { startPushRegistration } from '../services/notifications/pushRegistration';

import { useMemberContext } from './useServices';

/** Registers this phone for push. A push starts a sync, and its tap opens the survey. */
export function usePushMessages(): void {
  const navigation = useNavigation();
  const context = useMemberContext();

  useEffect(() => startPushRegistration(context), [context]);

  useEffect(() => {
    const { pushGateway, crashReporter } = context.device;

    async function handleMessage({ surveyId, wasTapped }: PushMessage): Promise<void> {
      const opensSurvey = wasTapped && surveyId !== null;
      if (opensSurvey) navigation.navigate('Survey', { surveyId });
      await context.sync.syncAllItems();
      if (opensSurvey) await markNotificationsRead(context, (item) => item.surveyId === surveyId);
    }

    return pushGateway.onMessage((message) => {
      handleMessage(message).catch(crashReporter.reportError);
    });
  }, [context, navigation]);
}
