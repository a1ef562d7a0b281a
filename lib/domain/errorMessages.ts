import { ZodError } from 'zod';

import { getErrorCode, type ErrorCode } from './errors';
import { convertToMegabytes, LIMITS } from './limits';

export type ErrorMessage = { title: string; advice: string };

export const ERROR_MESSAGES: Record<ErrorCode, ErrorMessage> = {
  notEnoughSpace: {
    title: 'Not enough space',
    advice: 'Free some space on your phone, then try again.',
  },
  databaseTooNew: {
    title: 'Your data is from a newer Fieldquill',
    advice: 'Update the app to open it. Nothing has been changed.',
  },
  formNotFound: { title: 'This form is no longer here', advice: 'It may have been deleted.' },
  templateNotFound: {
    title: 'This template is no longer here',
    advice: 'It may have been deleted.',
  },
  templateReadOnly: {
    title: "Ready-made templates can't be changed",
    advice: 'Copy it and edit the copy.',
  },
  templateInvalid: {
    title: "This template isn't ready to save",
    advice: 'Fix the marked items, then save again.',
  },
  attachmentLimit: {
    title: `A form holds up to ${LIMITS.attachmentCount} photos and signatures`,
    advice: 'Room is kept for each signature and required photo. Remove a photo to add more.',
  },
  attachmentFieldLimit: {
    title: `A template holds up to ${LIMITS.attachmentCount} signatures and required photos`,
    advice: 'Remove one, or make a photo optional.',
  },
  rowLimit: {
    title: `A section holds up to ${LIMITS.rowCount} rows`,
    advice: 'Put the rest in another form.',
  },
  sectionLimit: {
    title: `A template holds up to ${LIMITS.sectionCount} sections`,
    advice: 'Split it into two templates.',
  },
  fieldLimit: {
    title: `A template holds up to ${LIMITS.fieldCount.toLocaleString('en')} fields`,
    advice: 'Split it into two templates.',
  },
  answerLimit: {
    title: `An answer holds up to ${LIMITS.answerLength.toLocaleString('en')} characters`,
    advice: 'Shorten it, or split it between fields.',
  },
  fileSizeLimit: {
    title: `This file is over the ${convertToMegabytes(LIMITS.importedFileBytes)} MB limit`,
    advice: "Check that it's the right file.",
  },
  jsonSizeLimit: {
    title: `The text is over the ${convertToMegabytes(LIMITS.importedJsonBytes)} MB limit`,
    advice: 'Split it into smaller forms.',
  },
  imageUnreadable: { title: "This image can't be read", advice: 'Try another one.' },
  cameraFailed: {
    title: "The camera isn't responding",
    advice: 'Try again, or pick one from your library.',
  },
  printFailed: { title: "The PDF couldn't be made", advice: 'Your form is safe. Try again.' },
  printTimeout: { title: 'Making the PDF took too long', advice: 'Your form is safe. Try again.' },
  combinedPdfLimit: {
    title: `A combined PDF holds up to ${convertToMegabytes(LIMITS.combinedPdfBytes)} MB`,
    advice: 'Select fewer forms, and share them in parts.',
  },
  fileUnsupported: {
    title: "This file can't be opened by this version",
    advice: 'Update Fieldquill, or ask for the file to be sent again. Nothing was imported.',
  },
  fileUnreadable: {
    title: "This file couldn't be read",
    advice: 'Save it to your phone, then choose Import from file in Templates.',
  },
  fileIsPdf: {
    title: 'This is a PDF',
    advice:
      'Fieldquill imports its own template and form files, which end in .fqtemplate or .fqform.',
  },
  fileIsImage: {
    title: 'This is a photo',
    advice: 'To use it, open a form and add it to a photo field.',
  },
  fileIsBackup: {
    title: 'This file is part of a backup',
    advice: 'To bring it back, use Restore in Settings, under Back up and restore.',
  },
  backupNotFound: {
    title: 'No backup in this folder',
    advice: 'Choose the folder you backed up to, or one named "Fieldquill backup".',
  },
  backupDirectoryFailed: {
    title: "This folder couldn't be used",
    advice: 'Check that it is still available, or choose another one.',
  },
  shareFailed: { title: "Sharing didn't start", advice: 'Nothing was sent. Try again.' },
  linkFailed: {
    title: "The page couldn't be opened",
    advice: 'Check your connection, then try again.',
  },
  storeFailed: {
    title: "The store didn't respond",
    advice: 'Check your connection, then try again.',
  },
};

const UNKNOWN_ERROR_MESSAGE: ErrorMessage = {
  title: 'Something went wrong',
  advice: 'Your saved work is safe. Try again.',
};

/** Names the property and the limit, if a file was refused because it exceeds one. */
function describeExceededLimit(error: unknown): string | undefined {
  if (!(error instanceof Error && error.cause instanceof ZodError)) return undefined;
  const issue = error.cause.issues.find((item) => item.code === 'too_big');
  const propertyName = issue?.path.findLast((segment) => typeof segment === 'string');
  return (
    issue && `Its “${propertyName}” is over the limit of ${issue.maximum}. Nothing was imported.`
  );
}

export function getErrorMessage(error: unknown): ErrorMessage {
  const code = getErrorCode(error);
  const { title, advice } = code ? ERROR_MESSAGES[code] : UNKNOWN_ERROR_MESSAGE;
  return { title, advice: describeExceededLimit(error) ?? advice };
}
