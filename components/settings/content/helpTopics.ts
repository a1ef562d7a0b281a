import { LIMITS } from '@/lib/domain/limits';

export type HelpEntry = { question: string; answer: string };
export type HelpTopic = { title: string; entries: HelpEntry[] };

export const HELP_TOPICS: HelpTopic[] = [
  {
    title: 'Filling in forms',
    entries: [
      {
        question: 'Do I need a connection or an account?',
        answer:
          'No. Templates, forms and PDFs are made and kept on this phone. You need a connection only to subscribe and to send something.',
      },
      {
        question: 'How do I save a form?',
        answer:
          'Each change is saved as you make it, so you can leave at any time. Tap Finish when you are done. If a required item is missing, Fieldquill lists it and takes you to it.',
      },
      {
        question: 'Can I reuse my last answers?',
        answer:
          'Tap "Same as last form" to copy the answers and photos from your latest form of that template. Signatures are never copied, and you can undo the copy.',
      },
      {
        question: 'How do I change a complete form?',
        answer:
          'Open it and tap Edit. It is a draft again until you tap Finish. If you change an answer above a signature, that signature is marked "Changed after signing" until it is signed again.',
      },
      {
        question: 'How do I delete a form?',
        answer:
          'Swipe it to the left in Forms, or choose Delete in its menu. To delete several, touch and hold one, then tap the others.',
      },
      {
        question: 'What is a flagged item?',
        answer:
          'A check marked Fail, or a reading outside its expected range. Flags never stop you from finishing. The first page of the PDF lists them.',
      },
      {
        question: 'How many photos can a form hold?',
        answer: `Up to ${LIMITS.attachmentCount} photos, scans and signatures together. Room is kept for each signature and required photo, so extra photos never stop you from finishing.`,
      },
      {
        question: "Why won't the camera or scanner open?",
        answer:
          "Allow camera access for Fieldquill in your phone's Settings. Android also downloads its scanner the first time you use it, so scan one page while you are online. Until then you can take a photo and crop it.",
      },
    ],
  },
  {
    title: 'Templates',
    entries: [
      {
        question: 'Can I change a ready-made template?',
        answer:
          'Open it in Templates and tap "Copy to edit". Your copy appears under My templates, and the original stays as it is.',
      },
      {
        question: 'Can I paste questions I already have?',
        answer:
          'Yes. In the editor, tap Add field, then "Paste a list of questions". Each line becomes a field. Start a line with # for a section, end it with * to make it required, and add (Yes / No) to give it options.',
      },
      {
        question: 'Can I add follow-up questions, rows or totals?',
        answer:
          'Yes. Under "More options", a field or section can show only after a certain answer, and a section can repeat for each room or line item. A Calculation field adds up or multiplies earlier numbers.',
      },
      {
        question: 'Does editing a template change my forms?',
        answer:
          'No. Each form keeps the template as it was when you started that form, even if you later delete the template.',
      },
    ],
  },
  {
    title: 'PDFs and sharing',
    entries: [
      {
        question: 'How do I add my logo and page numbers?',
        answer: `Edit the template and open "Header and footer". The footer holds up to ${LIMITS.footerItemCount} items, where {page}, {pages}, {date}, {title} and {author} are filled in for you. The author name and page size are in Settings.`,
      },
      {
        question: 'Why is my PDF out of date?',
        answer:
          'The form, the page size or the author name changed after it was made. Tap Regenerate, or just share it: Fieldquill always makes a fresh one first.',
      },
      {
        question: 'Should I share the PDF or the form?',
        answer:
          'Anyone can read a PDF. A shared form or template opens only in Fieldquill, where a colleague can carry on with it. Importing is free.',
      },
      {
        question: 'How do I open a file someone sent me?',
        answer:
          'Tap the .fqform or .fqtemplate file and choose Fieldquill. If that is not offered, save the file and use "Import from file" in Templates. Importing never overwrites your own work.',
      },
      {
        question: 'Can I get my answers into a spreadsheet?',
        answer:
          'Choose "Export answers" in a template\'s menu to get a CSV file. You can also select several forms in Forms and share them as CSV or as one PDF.',
      },
    ],
  },
  {
    title: 'Subscription',
    entries: [
      {
        question: 'What needs a subscription?',
        answer:
          'Only sharing PDFs, forms, templates and spreadsheets. Creating, filling, importing, making PDFs and backing up are free, and your work stays if the subscription ends.',
      },
      {
        question: 'Does my subscription work offline?',
        answer:
          'Yes. If Fieldquill cannot reach the store, you can keep sharing for 7 days after your renewal date. Open the app while you are online to confirm the renewal.',
      },
      {
        question: 'How do I cancel or restore it?',
        answer:
          'To cancel, tap "Manage subscription" in Settings. Deleting the app does not cancel it. On a new phone, use the same store account and tap "Restore purchases". A subscription does not move between iPhone and Android.',
      },
    ],
  },
  {
    title: 'Keeping your work safe',
    entries: [
      {
        question: 'How do I back up, or move to a new phone?',
        answer:
          'In Settings, open "Back up and restore" and choose a folder that is also kept off this phone, such as a cloud drive or a memory card. Restore from that folder on the new phone. Restoring adds what is missing and never overwrites anything.',
      },
      {
        question: "Isn't my phone's own backup enough?",
        answer:
          "Don't rely on it. Android stops backing up an app once its data passes 25 MB, which a few forms with photos can reach. An iPhone includes Fieldquill only if iCloud Backup is on and has room. Fieldquill has no server that keeps a copy.",
      },
      {
        question: 'How do I report a problem?',
        answer:
          'With Diagnostics on, open "Error log" in Settings and send it to the support contact on Fieldquill\'s store page. The log holds nothing from your forms.',
      },
    ],
  },
];
