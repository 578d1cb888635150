import { getAuth } from 'firebase-admin/auth';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import { z } from 'zod';
import { checkFile } from '../../../../src/domain/documents/checkFile';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { ErrorCode } from '../../../../src/domain/errors/codes';
import { parseOrRefuse } from '../../../../src/domain/errors/validation';
import { idSchema } from '../../../../src/domain/identifiers/schemas';
import { openCompany } from '../../core/access';
import { problemForCaller } from '../../core/callable';
import { readFile } from './readFile';
import { removeFile } from './removeFile';
import { storeFile } from './storeFile';

type Response = Parameters<HttpsFunction>[1];

const keySchema = z.tuple([idSchema, idSchema]);

const STATUSES: Partial<Record<ErrorCode, number>> = {
  'common.signedOut': 401,
  'common.forbidden': 403,
  'common.notFound': 404,
  'documents.fileInUse': 409,
  'documents.tooLarge': 413,
  'common.unexpected': 500,
  'common.busy': 503,
};

/** Answers GET, PUT and DELETE at `/{companyId}/{fileId}`. A refusal's body is its `Problem`. */
export async function serveMedia(request: Request, response: Response): Promise<void> {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    await answer(request, response);
  } catch (error) {
    const problem = problemForCaller(error);
    response.status(STATUSES[problem.code] ?? 400).json(problem);
  }
}

async function answer(request: Request, response: Response): Promise<Response> {
  const userId = await userIdOf(request);
  const [companyId, fileId] = parseOrRefuse(keySchema, request.path.split('/').slice(-2));
  await openCompany(userId, companyId);

  switch (request.method) {
    case 'GET': {
      const { bytes, mime } = await readFile(companyId, fileId);
      return response.type(mime).send(bytes);
    }
    case 'PUT': {
      const bytes = request.rawBody ?? Buffer.alloc(0);
      const mime = checkFile(bytes.toString('latin1'));
      await storeFile({ companyId, fileId, userId, now: Date.now() }, bytes, mime);
      return response.sendStatus(204);
    }
    case 'DELETE':
      await removeFile(companyId, fileId, userId);
      return response.sendStatus(204);
    default:
      return response.set('Allow', 'GET, PUT, DELETE').sendStatus(405);
  }
}

async function userIdOf(request: Request): Promise<string> {
  const token = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return (await getAuth().verifyIdToken(token)).uid;
  } catch {
    throw new AppError('common.signedOut');
  }
}
