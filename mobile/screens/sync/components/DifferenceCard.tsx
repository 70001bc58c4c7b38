import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { RowCard } from '../../../components/ui/RowCard';
import type { FieldDifference } from '../../../utils/fieldDifferences';

interface DifferenceCardProps {
  differences: FieldDifference[];
}

interface VersionTextProps {
  version: string;
  text: string;
}

function VersionText({ version, text }: VersionTextProps): ReactElement {
  return (
    <View className="flex-1">
      <AppText variant="caption" color="muted">
        {version}
      </AppText>
      <AppText>{text}</AppText>
    </View>
  );
}

export function DifferenceCard({ differences }: DifferenceCardProps): ReactElement {
  return (
    <RowCard>
      {differences.map(({ label, copyText, currentText }) => (
        <View key={label} accessible className="px-4 py-2">
          <AppText variant="strong">{label}</AppText>
          <View className="flex-row gap-4">
            <VersionText version="Your copy" text={copyText} />
            {currentText !== null && <VersionText version="Survey now" text={currentText} />}
          </View>
        </View>
      ))}
    </RowCard>
  );
}
