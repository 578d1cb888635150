import axios from 'axios';
import { AppError, type Problem } from '../domain/errors/AppError';
import type { ErrorCode } from '../domain/errors/codes';
import type { MediaEndpoint } from './Device';

/** PUT sends a file's bytes to the address, GET returns them and DELETE removes them. */
interface MediaRequest {
  url: string;
  headers: Record<string, string>;
}

export const MEDIA_TIMEOUT_MS = 120_000;

/** For a PUT. Cloud Functions would parse a body declared as text or JSON. */
export const RAW_BYTES = { 'Content-Type': 'application/octet-stream' };

/** Refusals by the servers in front of the function, which name no problem. */
const GATEWAY_REFUSALS: Partial<Record<number, ErrorCode>> = {
  408: 'common.unreachable',
  413: 'common.tooLarge',
  429: 'common.busy',
  502: 'common.unreachable',
  503: 'common.unreachable',
  504: 'common.unreachable',
};

export async function mediaRequest(endpoint: MediaEndpoint, key: string): Promise<MediaRequest> {
  const token = await answerTo(endpoint.getToken());
  return { url: `${endpoint.url}/${key}`, headers: { Authorization: `Bearer ${token}` } };
}

/** Waits for a request that resolves on any status, and so rejects only for want of an answer. */
export async function answerTo<Answer>(request: Promise<Answer>): Promise<Answer> {
  try {
    return await request;
  } catch (error) {
    throw error instanceof AppError ? error : new AppError('common.unreachable');
  }
}

export function isAccepted(status: number): boolean {
  return status >= 200 && status < 300;
}

export function refusalOf(status: number, body: string): AppError {
  const { code, params } = readProblem(body);
  return typeof code === 'string'
    ? new AppError(code, params)
    : new AppError(GATEWAY_REFUSALS[status] ?? 'common.unexpected');
}

export async function removeMedia(endpoint: MediaEndpoint, key: string): Promise<void> {
  const { url, headers } = await mediaRequest(endpoint, key);
  const { status, data } = await answerTo(
    axios.delete<string>(url, {
      headers,
      responseType: 'text',
      timeout: MEDIA_TIMEOUT_MS,
      validateStatus: null,
    }),
  );
  if (!isAccepted(status)) {
    throw refusalOf(status, data);
  }
}

function readProblem(body: string): Partial<Problem> {
  try {
    return { ...JSON.parse(body) };
  } catch {
    return {};
  }
}
