import { formatNumber, type Survey } from '@bargemark/domain';
import { skipToken, useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getPlaceName } from '../../../api/geocode';
import { useConfirmation } from '../../../components/feedback/Confirmation';
import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { IconAction } from '../../../components/ui/IconAction';
import { useMemberContext } from '../../../hooks/useServices';
import type { Position } from '../../../services/editor/surveyAutosave';
import { formatPosition } from '../../../utils/formatSurvey';
import { joinDetails } from '../../../utils/formatText';
import { usePositionRequest } from '../hooks/usePositionRequest';

const STATUS_TEXTS = {
  pending: 'Locating…',
  denied: 'Location off',
  unavailable: 'No GPS signal',
};

const REPLACE_CONFIRMATION = {
  title: 'Replace the position?',
  message: 'The survey will show where you are now, not where it was taken.',
  confirmLabel: 'Replace',
};

interface LocationChipProps {
  storedSurvey: Survey | null;
  onPosition: (position: Position) => void;
}

function describePosition(survey: Survey | null, fix: Position | null): string | null {
  const { lat = null, lng = null } = fix ?? survey ?? {};
  if (lat === null || lng === null) return null;
  const isStored = survey?.lat === lat && survey.lng === lng;
  return (isStored && survey.placeName) || formatPosition(lat, lng);
}

export const LocationChip = memo(function LocationChip({
  storedSurvey,
  onPosition,
}: LocationChipProps): ReactElement {
  const { http } = useMemberContext();
  const requestConfirmation = useConfirmation();
  const { fix, status, requestPosition, openSettings } = usePositionRequest(
    !storedSurvey,
    onPosition,
  );
  // While this fails, the coordinates show until a sync delivers the name.
  const { data: placeName } = useQuery({
    queryKey: ['placeName', fix],
    queryFn: fix ? () => getPlaceName(http, fix.lat, fix.lng) : skipToken,
  });

  const positionText = placeName ?? describePosition(storedSurvey, fix);
  const accuracyText = fix?.accuracyM ? `±${formatNumber(fix.accuracyM, 0)} m` : null;
  const detailText = status === 'located' ? accuracyText : status && STATUS_TEXTS[status];

  async function handleRefresh(): Promise<void> {
    const hasEarlierPosition = positionText !== null && !fix;
    if (!hasEarlierPosition || (await requestConfirmation(REPLACE_CONFIRMATION))) requestPosition();
  }

  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <View className="shrink flex-row items-center rounded-lg border border-outline bg-surface pl-3">
        <Icon
          name={positionText ? 'map-marker' : 'map-marker-off-outline'}
          color={positionText ? 'success' : 'muted'}
          size={20}
        />
        <AppText variant="detail" className="shrink py-1 pl-2" accessibilityLiveRegion="polite">
          {joinDetails(positionText, detailText) || 'No position'}
        </AppText>
        {status === 'pending' ? (
          <View className="size-12 justify-center">
            <ActivityIndicator size={18} />
          </View>
        ) : (
          <IconAction
            icon="refresh"
            label="Refresh location"
            onPress={() => void handleRefresh()}
          />
        )}
      </View>
      {status === 'denied' && (
        <ActionButton mode="text" label="Open Settings" onPress={openSettings} />
      )}
    </View>
  );
});
