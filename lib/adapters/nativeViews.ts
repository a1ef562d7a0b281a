import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { BackHandler } from 'react-native';

import type { ViewPorts } from '@/lib/ports/views';

import { CameraPreview } from './CameraPreview';
import { DateTimePicker } from './DateTimePicker';
import { Pager } from './Pager';
import { PdfViewer } from './PdfViewer';
import { SignaturePad } from './SignaturePad';

export const nativeViews: ViewPorts = {
  Pager,
  DateTimePicker,
  PdfViewer,
  CameraPreview,
  SignaturePad,
  interceptBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
  // The library types its ref as possibly undefined, although it forwards it to a TextInput.
  SheetTextInput: BottomSheetTextInput as ViewPorts['SheetTextInput'],
};
