import { listHiddenAttachments } from '@/lib/domain/form/attachments';

import {
  answerField,
  attachImage,
  buildField,
  buildForm,
  buildTemplate,
} from '../../../support/builders';

const optionalPhoto = buildField({ type: 'photo' });
const requiredPhoto = buildField({ type: 'photo', required: true });
const signature = buildField({ type: 'signature' });
const emptyForm = buildForm(buildTemplate({ fields: [optionalPhoto, requiredPhoto, signature] }));
const formWith18Photos = Array.from({ length: 18 }).reduce(
  (form) => attachImage(form, optionalPhoto),
  emptyForm
);

it('refuses an optional photo that would take a reserved attachment', () => {
  expect(() => attachImage(formWith18Photos, optionalPhoto)).toThrow('attachment freeCount=-1');
});

it('accepts the required photo and the signature as attachments 19 and 20', () => {
  expect(
    attachImage(attachImage(formWith18Photos, requiredPhoto), signature).content.attachments
  ).toHaveLength(20);
});

it('replaces the previous signature of a field', () => {
  const form = attachImage(attachImage(emptyForm, signature), signature, {
    filePath: 'images/new.png',
  });
  expect(form.content.attachments).toMatchObject([{ filePath: 'images/new.png' }]);
});

it('lists the photo of a former Fail as hidden', () => {
  const check = buildField({ type: 'passFail' });
  const failedForm = attachImage(
    answerField(buildForm(buildTemplate({ fields: [check] })), check, 'fail'),
    check
  );

  expect(listHiddenAttachments(failedForm)).toEqual([]);
  expect(listHiddenAttachments(answerField(failedForm, check, 'pass'))).toHaveLength(1);
});
