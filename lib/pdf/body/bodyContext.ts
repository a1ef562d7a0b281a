import type { Form } from '@/lib/domain/form/form';
import type { Locale } from '@/lib/domain/locale';

import type { Size } from '../pageGeometry';
import type { PrintImages } from '../printImages';

/** What every part of the body is rendered from. */
export type BodyContext = {
  form: Form;
  locale: Locale;
  images: PrintImages;
  /** The area inside the margins, in PDF points. */
  contentSize: Size;
};
