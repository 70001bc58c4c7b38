import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from 'react-native-paper';

import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { ContentCard } from '../../../components/ui/ContentCard';
import { ROLE_LABELS } from '../../../constants/labels';
import { useMember } from '../../../hooks/useServices';

const INITIALS_STYLE = { fontSize: 24, lineHeight: 32 };

/** Returns the first letters of the first and the last word of `name`. */
function getInitials(name: string): string {
  const [firstLetter, ...otherLetters] = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return [firstLetter, otherLetters.at(-1)].join('').toUpperCase();
}

export function IdentityCard(): ReactElement {
  const { name, email, role } = useMember();
  return (
    <ContentCard contentClassName="flex-row items-center gap-4 p-4">
      <View aria-hidden>
        <Avatar.Text
          label={getInitials(name)}
          size={64}
          labelStyle={INITIALS_STYLE}
          maxFontSizeMultiplier={1}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <AppText variant="section">{name}</AppText>
        <AppText variant="detail" color="muted">
          {email}
        </AppText>
        <View className="mt-1 flex-row">
          <Badge label={ROLE_LABELS[role]} icon="account-outline" tone="primary" />
        </View>
      </View>
    </ContentCard>
  );
}
