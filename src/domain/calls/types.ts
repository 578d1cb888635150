import type { z } from 'zod';
import type { calls } from './list';

type Calls = typeof calls;

export type Area = keyof Calls;
export type Action<A extends Area> = keyof Calls[A] & string;

type Part<A extends Area, N extends Action<A>, Key extends string> =
  Calls[A][N] extends Record<Key, infer Value> ? Value : never;

export type AccessOf<A extends Area, N extends Action<A>> = Part<A, N, 'access'>;

/** What the caller sends. */
export type Request<A extends Area, N extends Action<A>> = z.input<Part<A, N, 'input'>>;

/** What the handler gets, once the request is parsed. */
export type Input<A extends Area, N extends Action<A>> = z.output<Part<A, N, 'input'>>;

export type Output<A extends Area, N extends Action<A>> = z.output<Part<A, N, 'output'>>;

type Without<T, Key extends string> = T extends unknown ? Omit<T, Key> : never;

/** A request, for callers that fill in the company and the request's id themselves. */
export type Details<A extends Area, N extends Action<A>> = Without<
  Request<A, N>,
  'companyId' | 'requestId'
> & { companyId?: string; requestId?: string };
