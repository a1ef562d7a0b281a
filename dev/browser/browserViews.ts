import { TextInput } from 'react-native';

import type { ViewPorts } from '@/lib/ports/views';

import { interceptBackPress } from './stand-ins/backButton';
import { CameraPreview } from './stand-ins/CameraPreview';
import { DateTimePicker } from './stand-ins/DateTimePicker';
import { Pager } from './stand-ins/Pager';
import { PdfViewer } from './stand-ins/PdfViewer';
import { SignaturePad } from './stand-ins/SignaturePad';

export const browserViews: ViewPorts = {
  Pager,
  DateTimePicker,
  PdfViewer,
  CameraPreview,
  SignaturePad,
  interceptBackPress,
  SheetTextInput: TextInput,
};
