import { isAxiosError } from 'axios';
import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { z } from 'zod/v3';

import { i18n } from '@/i18n';

/** A failed request as plain data that can be stored. `message` is always fit to show to the user. */
export type ApiFailure = {
  /** Null when no response arrived. */
  status: number | null;
  code: string;
  message: string;
  fieldErrors: Record<string, string>;
  details: Record<string, unknown>;
};

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z.record(z.string(), z.string()).nullish(),
  details: z.record(z.string(), z.unknown()).nullish(),
});

/** Thrown instead of sending a request that must not wait for a connection. */
export class OfflineError extends Error {
  constructor() {
    super('The operation requires a network connection');
  }
}

/** The server's refusal of a write that the write queue sent. */
export class RefusalError extends Error {
  readonly failure: ApiFailure;

  constructor(failure: ApiFailure) {
    super(`The server refused the write with status=${failure.status} code=${failure.code}`);
    this.failure = failure;
  }
}

function buildFailure(status: number | null, code: string, message: string): ApiFailure {
  return { status, code, message, fieldErrors: {}, details: {} };
}

/** Reads an error response. A `body` in another format, such as a proxy's HTML page, is described by its `status`. */
export function parseErrorResponse(status: number, body: unknown): ApiFailure {
  const { data } = errorBodySchema.safeParse(body);
  if (data) return { ...data, status, fieldErrors: data.fieldErrors ?? {}, details: data.details ?? {} };
  if (status === 413) return buildFailure(status, 'request_too_large', i18n.t('sync:errors.tooLarge'));
  if (status === 429) return buildFailure(status, 'rate_limited', i18n.t('sync:errors.rateLimited'));
  if (status >= 500) return buildFailure(status, 'server_unavailable', i18n.t('sync:errors.serverUnavailable'));
  return buildFailure(status, 'unexpected_response', i18n.t('sync:errors.unexpectedResponse'));
}

/** Like `parseErrorResponse`, for the unparsed body of a file transfer. */
export function parseErrorText(status: number, text: string): ApiFailure {
  try {
    return parseErrorResponse(status, JSON.parse(text));
  } catch {
    // A proxy's error page is HTML.
    return parseErrorResponse(status, text);
  }
}

export function toApiFailure(error: unknown): ApiFailure {
  if (error instanceof RefusalError) return error.failure;
  if (error instanceof OfflineError) return buildFailure(null, 'offline', i18n.t('sync:errors.offline'));
  if (!isAxiosError(error)) return buildFailure(null, 'unknown', i18n.t('sync:errors.unknown'));
  if (!error.response) return buildFailure(null, 'unreachable', i18n.t('sync:errors.unreachable'));
  return parseErrorResponse(error.response.status, error.response.data);
}

export function getErrorMessage(error: unknown): string {
  return toApiFailure(error).message;
}

/** The record is deleted, or the member may not see it. A proxy's own 404 page says neither. */
export function isNotFoundError(error: unknown): boolean {
  const { status, code } = toApiFailure(error);
  return status === 404 && code !== 'unexpected_response';
}

/** Every failure may be temporary except a 4xx that refuses the request itself. */
export function isRetryableStatus(status: number | null): boolean {
  return status === null || status < 400 || status === 408 || status === 429 || status >= 500;
}

export function isRetryableError(error: unknown): boolean {
  return isAxiosError(error) && isRetryableStatus(error.response?.status ?? null);
}

export type FormErrorTarget<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'getValues' | 'setError'>;

/** Shows the server's field errors beside the fields of `form`. Returns false when none matches a field. */
export function applyFieldErrors<Values extends FieldValues>(error: unknown, form: FormErrorTarget<Values>): boolean {
  const values = form.getValues();
  const fieldErrors = Object.entries(toApiFailure(error).fieldErrors).filter(([name]) => name in values);
  for (const [name, message] of fieldErrors) form.setError(name as Path<Values>, { type: 'server', message });
  return fieldErrors.length > 0;
}
