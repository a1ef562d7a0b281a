import type { ComponentType, ReactElement, Ref } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import type { TemporalType } from '@/lib/domain/dates';

import type { PdfViewerProps } from './printing';

export type PagerProps = {
  pageIndex: number;
  isSwipeEnabled: boolean;
  /** Called when the user swipes to another page. */
  onPageChange: (pageIndex: number) => void;
  /** One keyed element for each page. The count must stay constant. */
  children: ReactElement[];
};

/** Mounted while the picker is open. It calls exactly one of its two callbacks. */
export type DateTimePickerProps = {
  type: TemporalType;
  initialDate: Date;
  is24Hour: boolean;
  onConfirm: (date: Date) => void;
  onCancel: () => void;
  /** Puts an inline picker in the app's own sheet, for a platform that has no picker dialog. */
  renderSheet: (picker: ReactElement, onDone: () => void) => ReactElement;
};

export type FlashMode = 'off' | 'auto' | 'on';

export type CameraHandle = {
  /** Returns the URI of a temporary image. */
  takePhoto: () => Promise<string>;
};

export type CameraPreviewProps = {
  ref: Ref<CameraHandle>;
  flashMode: FlashMode;
  onReady: () => void;
  onError: (error: unknown) => void;
};

export type SignaturePadHandle = {
  clear: () => void;
  /** Makes the pad call `onSubmit`. */
  submit: () => void;
};

export type SignaturePadProps = {
  ref: Ref<SignaturePadHandle>;
  /** Must stay constant: a change erases the strokes. */
  penColor: string;
  onStrokeStart: () => void;
  /** Receives a trimmed, transparent PNG as a data URL, or null if the pad is empty. */
  onSubmit: (dataUrl: string | null) => void;
};

/** The parts of the user interface that need native code. */
export type ViewPorts = {
  Pager: ComponentType<PagerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  CameraPreview: ComponentType<CameraPreviewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Calls `listener` for Android's back button instead of navigating. Returns the unsubscribe function. */
  interceptBackPress: (listener: () => void) => () => void;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
};
