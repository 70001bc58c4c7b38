import { Picker } from '@react-native-picker/picker';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform, View } from 'react-native';

import { COLORS } from '../../constants/colors';
import { AppDialog } from '../feedback/AppDialog';
import { ActionButton } from '../ui/ActionButton';

const OVERLAY_STYLE = { position: 'absolute', width: '100%', height: '100%', opacity: 0 } as const;

export interface Option<Value extends string> {
  value: Value;
  label: string;
}

export interface OptionPickerProps<Value extends string> {
  label: string;
  /** Must include `value`: the native picker always has a selected item. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  renderTrigger: (openPicker: () => void) => ReactNode;
}

interface TriggerProps extends Pick<OptionPickerProps<string>, 'renderTrigger'> {
  onOpen: () => void;
}

function Trigger({ renderTrigger, onOpen }: TriggerProps): ReactNode {
  return renderTrigger(onOpen);
}

function renderItems(options: Option<string>[]): ReactElement[] {
  return options.map(({ value, label }) => <Picker.Item key={value} value={value} label={label} />);
}

/** iOS draws the picker as an inline wheel, so it is shown in a dialog. */
function WheelPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderTrigger,
}: OptionPickerProps<Value>): ReactElement {
  const [wheelValue, setWheelValue] = useState<Value | null>(null);

  function handleOpen(): void {
    Keyboard.dismiss();
    setWheelValue(value);
  }

  function handleDone(chosenValue: Value): void {
    setWheelValue(null);
    onChange(chosenValue);
  }

  return (
    <View>
      <Trigger renderTrigger={renderTrigger} onOpen={handleOpen} />
      {wheelValue !== null && (
        <AppDialog
          title={label}
          onDismiss={() => setWheelValue(null)}
          actions={
            <ActionButton mode="contained" label="Done" onPress={() => handleDone(wheelValue)} />
          }
        >
          <Picker
            accessibilityLabel={`${label} options`}
            itemStyle={{ color: COLORS.text }}
            selectedValue={wheelValue}
            onValueChange={(chosenValue) => setWheelValue(chosenValue)}
          >
            {renderItems(options)}
          </Picker>
        </AppDialog>
      )}
    </View>
  );
}

/**
 * Android's picker opens its own dialog, so it lies invisibly over the trigger. A screen reader
 * skips it and activates the trigger, which opens the dialog through `focus`.
 */
function DialogPicker<Value extends string>({
  label,
  options,
  value,
  onChange,
  renderTrigger,
}: OptionPickerProps<Value>): ReactElement {
  const pickerRef = useRef<Picker<Value>>(null);
  return (
    <View>
      <Trigger renderTrigger={renderTrigger} onOpen={() => pickerRef.current?.focus()} />
      <Picker
        ref={pickerRef}
        prompt={label}
        accessibilityLabel={`${label} options`}
        style={OVERLAY_STYLE}
        selectedValue={value}
        onValueChange={(chosenValue) => onChange(chosenValue)}
      >
        {renderItems(options)}
      </Picker>
    </View>
  );
}

/** Presents the platform's picker from a trigger that the caller draws. */
export function OptionPicker<Value extends string>(props: OptionPickerProps<Value>): ReactElement {
  return Platform.OS === 'ios' ? <WheelPicker {...props} /> : <DialogPicker {...props} />;
}
