import { LIMITS } from '@bargemark/domain';
import type { ReactElement } from 'react';
import { Searchbar } from 'react-native-paper';

import { COLORS } from '../../constants/colors';
import { CARD_STYLE } from '../ui/ContentCard';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ placeholder, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <Searchbar
      placeholder={placeholder}
      placeholderTextColor={COLORS.muted}
      accessibilityLabel={placeholder}
      searchAccessibilityLabel="Search"
      clearAccessibilityLabel="Clear search"
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      style={CARD_STYLE}
      value={value}
      onChangeText={onChange}
    />
  );
}
