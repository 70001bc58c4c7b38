import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText';
import { RowCard } from '../../../components/ui/RowCard';
import { COLORS } from '../../../constants/colors';
import type { FieldDifference } from '../../../utils/fieldDifferences';

interface DifferenceCardProps {
  differences: FieldDifference[];
}

interface VersionTextProps {
  version: string;
  text: string;
  color: 'primaryTint' | 'background';
}

function VersionText({ version, text, color }: VersionTextProps): ReactElement {
  return (
    <View className="flex-1 rounded-lg px-3 py-2" style={{ backgroundColor: COLORS[color] }}>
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
        <View key={label} accessible className="gap-2 px-4 py-3">
          <AppText variant="strong">{label}</AppText>
          <View className="flex-row gap-2">
            <VersionText version="Your copy" text={copyText} color="primaryTint" />
            {currentText !== null && (
              <VersionText version="Survey now" text={currentText} color="background" />
            )}
          </View>
        </View>
      ))}
    </RowCard>
  );
}
