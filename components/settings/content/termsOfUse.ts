import type { LegalDocument } from '../LegalScreen';

export const TERMS_OF_USE: LegalDocument = {
  title: 'Terms of use',
  icon: 'reader-outline',
  summary:
    'Creating and filling are free, and what you make is yours. Sharing needs a monthly subscription, which you can cancel at any time.',
  sections: [
    {
      heading: 'Using Fieldquill',
      paragraphs: [
        "You may use Fieldquill for personal and business purposes. The terms of the store you got it from also apply, including Apple's standard end user license agreement on iPhone and iPad.",
      ],
    },
    {
      heading: 'The subscription',
      paragraphs: [
        'The monthly plan lets you share any number of PDFs, forms, templates and spreadsheets. The price is shown before you subscribe and is charged to your store account.',
        'It renews automatically each month unless you cancel at least 24 hours before the period ends. If you are offered a free trial, it becomes a paid subscription unless you cancel at least 24 hours before the trial ends.',
      ],
    },
    {
      heading: 'Canceling and refunds',
      paragraphs: [
        'Cancel in your store account, which "Manage subscription" in Settings opens. Deleting the app does not cancel the subscription. The store handles refunds under its own rules.',
        'After a subscription ends you can still open, edit and back up all of your work.',
      ],
    },
    {
      heading: 'Your content',
      paragraphs: [
        "You own what you create. You are responsible for its accuracy, and for having permission to record and share other people's details, photos and signatures.",
        'Your work is kept on your phone. The publisher has no copy and cannot recover it, so make regular backups.',
      ],
    },
    {
      heading: 'Templates and signatures',
      paragraphs: [
        'Ready-made templates are starting points, not legal, safety or professional advice. A signature is a drawn image with the time from your phone, and does not verify who signed. Check that both meet the rules for your work.',
      ],
    },
    {
      heading: 'Warranty and liability',
      paragraphs: [
        'Fieldquill is provided as it is. As far as the law allows, its publisher gives no warranty and is not liable for lost data or indirect loss. Your rights under consumer law are not affected.',
      ],
    },
    { heading: 'Questions', paragraphs: ["Use the support contact on Fieldquill's store page."] },
  ],
};
