import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** Presses the button `name` once it is enabled. Of several, it takes the last: a dialog's. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons.at(-1)!);
}

export async function enterText(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}

/** Opens the picker `label` with the button `triggerName`, and chooses `optionLabel`. */
export async function chooseOption(
  label: string,
  optionLabel: string | RegExp,
  triggerName: string | RegExp = label,
) {
  if (Platform.OS === 'ios') await pressButton(triggerName);

  const { picker, index } = await waitFor(() => {
    const element = screen.getByLabelText(`${label} options`);
    const position = element.props.items.findIndex((item: { label: string }) =>
      typeof optionLabel === 'string' ? item.label === optionLabel : optionLabel.test(item.label),
    );
    if (position < 0) throw new Error(`Picker ${label} has no option ${optionLabel}`);
    return { picker: element, index: position };
  });

  if (Platform.OS === 'android') {
    fireEvent(picker, 'select', { nativeEvent: { position: index } });
    return;
  }
  const nativeEvent = { newValue: picker.props.items[index].value, newIndex: index };
  fireEvent(picker, 'change', { nativeEvent });
  await pressButton('Done');
}

export async function drawSignature() {
  await screen.findByLabelText('Signature pad');
  const points = [
    { x: 40, y: 200 },
    { x: 120, y: 60 },
    { x: 200, y: 220 },
    { x: 380, y: 120 },
  ];
  act(() => fireGestureHandler(getByGestureTestId('signature-pad'), points));
}

/** Presses `buttonName`, which opens the signature pad, then signs and accepts. */
export async function signWithButton(buttonName: string) {
  await pressButton(buttonName);
  await drawSignature();
  await pressButton('Accept');
  await waitFor(() => expect(screen.queryByLabelText('Signature pad')).not.toBeOnTheScreen());
}
