import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { ContentCard } from '../../../components/ui/ContentCard';
import { Icon } from '../../../components/ui/Icon';
import { COLORS } from '../../../constants/colors';
import { STATUS_LABELS } from '../../../constants/labels';
import { STATUS_STYLES } from '../../../constants/statusStyles';
import { useAction } from '../../../hooks/useAction';
import { useMemberContext } from '../../../hooks/useServices';
import { markNotificationsRead } from '../../../services/notifications/markNotificationsRead';
import type { NotificationDetails } from '../../../services/notifications/notificationQueries';
import { formatDateTime } from '../../../utils/formatDate';
import { formatSurveyName } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';

interface NotificationCardProps {
  notification: NotificationDetails;
}

export const NotificationCard = memo(function NotificationCard({
  notification: { id, event, read, at, survey, statusEvent },
}: NotificationCardProps): ReactElement {
  const navigation = useNavigation();
  const context = useMemberContext();
  const openSurvey = useAction(async () => {
    navigation.navigate('Survey', { surveyId: survey.id });
    if (!read) await markNotificationsRead(context, (notification) => notification.id === id);
  });

  const { tone, icon } = STATUS_STYLES[event];
  const title = `${STATUS_LABELS[event]}${statusEvent ? ` by ${statusEvent.actorName}` : ''}`;
  const subject = joinDetails(formatSurveyName(survey), survey.clientName);
  const footer = joinDetails(
    survey.surveyNumber && `Survey ${survey.surveyNumber}`,
    formatDateTime(at),
  );
  const comment = statusEvent?.comment;

  return (
    <ContentCard
      contentClassName="flex-row items-start gap-3 px-4 py-3"
      accessibilityLabel={joinDetails(!read && 'Unread', title, subject, comment, footer)}
      onPress={openSurvey.start}
    >
      <View className="mt-1 rounded-full p-2.5" style={{ backgroundColor: COLORS[`${tone}Tint`] }}>
        <Icon name={icon} color={tone} size={20} />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant={read ? 'body' : 'strong'} numberOfLines={3}>
          {title}
        </AppText>
        <AppText variant="detail" color={read ? 'muted' : 'text'} numberOfLines={3}>
          {subject}
        </AppText>
        {comment ? (
          <View className="my-1 border-l-2 border-outline pl-2">
            <AppText variant="detail" numberOfLines={3}>
              {comment}
            </AppText>
          </View>
        ) : null}
        <AppText variant="detail" color="muted">
          {footer}
        </AppText>
      </View>
      {!read && <View className="mt-2 h-2.5 w-2.5 rounded-full bg-primary" />}
    </ContentCard>
  );
});
