import { mediaEndpoint } from '../../../src/api/firebase';
import { AppError } from '../../../src/domain/errors/AppError';
import { archivePaper } from '../../../src/services/archivePaper';
import { aClientOf } from '../../support/clients';
import { askMedia } from '../../support/media';
import { anOwner } from '../../support/people';
import { anArchivedPaper } from '../../support/templates';

const PAPER = {
  id: 'paper',
  title: 'Stat de plată',
  docType: 'payrollSheet',
  employeeId: null,
  html: ({ number }) => `Nr. ${number}`,
};

/** A phone whose first upload is preceded by `meanwhile`. */
async function aPhoneOf(owner, meanwhile = async () => {}) {
  const firebase = await aClientOf(owner);
  const endpoint = mediaEndpoint(firebase);
  const beforeUpload = jest.fn().mockImplementationOnce(meanwhile);
  const device = {
    printToPdf: jest.fn(async ({ html }) => Buffer.from(`%PDF-1.4 ${html}`)),
    media: {
      async put(key, bytes) {
        await beforeUpload();
        await askMedia(endpoint, 'PUT', key, bytes);
      },
    },
  };
  return {
    device,
    archive: () => archivePaper({ firebase, device }, owner.companyId, PAPER),
    read: async ({ fileId }) =>
      String((await askMedia(endpoint, 'GET', `${owner.companyId}/${fileId}`)).data),
  };
}

test('a paper whose number a colleague takes meanwhile is printed again with the next', async () => {
  const owner = await anOwner();
  const phone = await aPhoneOf(owner, () => anArchivedPaper(owner));

  const paper = await phone.archive();

  expect([paper.number, await phone.read(paper)]).toEqual([2, '%PDF-1.4 Nr. 2']);
});

test('a failed upload uses no number', async () => {
  const phone = await aPhoneOf(await anOwner(), () =>
    Promise.reject(new AppError('common.unreachable')),
  );

  await expect(phone.archive()).rejects.toThrow('common.unreachable');
  expect((await phone.archive()).number).toBe(1);
});

test('a retry after a lost reply finds the paper, and prints nothing', async () => {
  const phone = await aPhoneOf(await anOwner());
  const first = await phone.archive();

  expect(await phone.archive()).toEqual(first);
  expect(phone.device.printToPdf).toHaveBeenCalledTimes(1);
});

test('a retry that the first request overtakes gets the first’s paper', async () => {
  const owner = await anOwner();
  const phone = await aPhoneOf(owner, () => anArchivedPaper(owner, { requestId: PAPER.id }));

  expect((await phone.archive()).number).toBe(1);
});
