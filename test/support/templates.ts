import { addTemplate, uploadPaper } from '../../dev/templates';
import { newId } from '../../src/domain/identifiers/ids';

export function aTemplate(owner, facts = {}) {
  return addTemplate(owner, {
    title: 'Recomandare',
    docType: 'other',
    bodyHtml: '<p>Îl recomandăm pe {{employee.name}}.</p>',
    shared: false,
    ...facts,
  });
}

/** The input of `templates.archive`, for a paper just printed with the next number and uploaded. */
export async function aPrintedPaper(user, facts = {}) {
  const requestId = newId();
  const { entry } = await user.call('templates', 'nextEntry', { paperId: requestId });
  return {
    requestId,
    entry,
    fileId: await uploadPaper(user, Buffer.from('%PDF-1.4')),
    title: 'Adeverință de salariat',
    docType: 'certificate',
    templateId: 'employment',
    employeeId: null,
    values: [],
    ...facts,
  };
}

export async function anArchivedPaper(user, facts = {}) {
  return user.call('templates', 'archive', await aPrintedPaper(user, facts));
}
