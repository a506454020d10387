import type { AxiosInstance } from 'axios';

import * as sdk from './generated/sdk.gen';

type Sdk = typeof sdk;

export type OperationName = keyof Sdk;

type RequestParts<Options> = Pick<Options, Extract<keyof Options, 'path' | 'query' | 'body'>>;

/** A call of a generated operation as plain data, which can be stored and sent after a restart. */
export type OperationCall<Name extends OperationName = OperationName> = {
  [Key in Name]: { operation: Key; input: RequestParts<NonNullable<Parameters<Sdk[Key]>[0]>> };
}[Name];

/** Sends `call` through `http` and resolves with the response body. */
export async function sendOperation(http: AxiosInstance, call: OperationCall): Promise<unknown> {
  // `OperationCall` has already matched the input to the operation.
  const sendRequest = sdk[call.operation] as (options: object) => Promise<{ data: unknown }>;
  const response = await sendRequest({ ...call.input, axios: http });
  return response.data;
}
