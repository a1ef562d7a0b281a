import type { LegalDocument } from '../LegalScreen';

export const PRIVACY_POLICY: LegalDocument = {
  title: 'Privacy policy',
  icon: 'shield-checkmark-outline',
  summary:
    'Your forms are kept on your phone. Fieldquill has no account, no server and no advertising, and its publisher cannot see what you enter.',
  sections: [
    {
      heading: 'What is kept on your phone',
      paragraphs: [
        'Your templates, forms, photos, scans, signatures, PDFs and settings, and the last subscription status that the store reported.',
        'Photos are saved without their location tags. Fieldquill never asks for your location.',
      ],
    },
    {
      heading: 'When you share or back up',
      paragraphs: [
        'A shared file goes to the app you choose, and a backup goes to the folder you choose. Fieldquill does not encrypt these files, so anyone who has them can read them.',
        "If your phone's own backup is on, Apple or Google may store a copy of Fieldquill's data under your account with them.",
      ],
    },
    {
      heading: 'Subscriptions',
      paragraphs: [
        'The App Store or Google Play handles payment under its own privacy policy. Fieldquill asks the store for the price, and checks your subscription when you open the app or share. It never sees your payment details, and sends the store nothing from your forms.',
      ],
    },
    {
      heading: 'Scanning on Android',
      paragraphs: [
        "The document scanner is Google's ML Kit, which Google Play services downloads on first use. Pages are processed on your phone. ML Kit sends Google usage and performance data, along with information about your device and the app, under Google's privacy policy.",
      ],
    },
    {
      heading: 'Camera and photos',
      paragraphs: [
        'The camera is used only when you take a photo or scan a page. From your library, Fieldquill receives only the photos you pick. The rest of the app works without either.',
      ],
    },
    {
      heading: 'Diagnostics',
      paragraphs: [
        'With Diagnostics on, Fieldquill keeps a short log of errors on your phone: the time, the action, the kind of error and where in the code it happened. It holds nothing from your forms and is never sent automatically. Switching Diagnostics off erases it.',
        "Crash reports that your phone sends to Apple or Google are controlled in your phone's Settings.",
      ],
    },
    {
      heading: 'Deleting your data',
      paragraphs: [
        'Deleting a form deletes its photos, signatures and PDF. Temporary copies made for sharing are deleted the next time the app starts. Deleting the app deletes all of its data on this phone, but not your backups or the files you have shared.',
      ],
    },
    {
      heading: 'Changes and questions',
      paragraphs: [
        "This policy describes the version you have installed, and changes only with an update. For questions, use the support contact on Fieldquill's store page.",
      ],
    },
  ],
};
