import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  KeyboardController,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { ActionButton } from '../../../components/ui/ActionButton';
import { AppText } from '../../../components/ui/AppText';
import { Icon } from '../../../components/ui/Icon';
import { IconAction } from '../../../components/ui/IconAction';
import type { LiveResult } from '../liveResult';

const STICKY_STYLE = { position: 'absolute', left: 0, right: 0, bottom: 0 } as const;

interface EntryToolbarProps {
  result: LiveResult;
}

const FocusButtons = memo(function FocusButtons(): ReactElement {
  return (
    <>
      <IconAction
        icon="keyboard-close"
        label="Hide keyboard"
        onPress={() => void KeyboardController.dismiss()}
      />
      <IconAction
        icon="chevron-up"
        label="Previous"
        onPress={() => KeyboardController.setFocusTo('prev')}
      />
      <View className="min-w-24">
        <ActionButton
          mode="contained"
          label="Next"
          onPress={() => KeyboardController.setFocusTo('next')}
        />
      </View>
    </>
  );
});

/**
 * Sits on the keyboard with the result that the keyboard covers. The library's own toolbar has
 * arrows below 48 dp, on the far side from the right thumb.
 */
export function EntryToolbar({
  result: { figureText, warnings, blocker },
}: EntryToolbarProps): ReactElement | null {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return null;
  return (
    <KeyboardStickyView style={STICKY_STYLE}>
      <View className="flex-row items-center gap-1 border-t border-mutedTint bg-surface px-3 py-1">
        {blocker && blocker.kind !== 'incomplete' ? (
          <Icon name="alert-circle-outline" color="danger" />
        ) : (
          warnings.length > 0 && <Icon name="alert-outline" color="warning" />
        )}
        <AppText variant="strong" className="flex-1" numberOfLines={1} adjustsFontSizeToFit>
          {figureText ?? 'No result yet'}
        </AppText>
        <FocusButtons />
      </View>
    </KeyboardStickyView>
  );
}
