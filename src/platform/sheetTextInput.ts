import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ComponentType, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** The text input inside a bottom sheet. It tells the sheet to move above the keyboard. */
export type SheetTextInputAdapter = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

// The library types its ref as `TextInput | undefined`; it is a `TextInput` while mounted.
export const KeyboardAwareSheetInput = BottomSheetTextInput as SheetTextInputAdapter;
