import axios, {
  AxiosError,
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { fromByteArray } from 'base64-js';

import type { FileContent, Services } from '@/platform';

import { createClientError, type ApiError } from './errors';

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  headers?: Record<string, string | undefined>;
  body?: unknown;
  /** Sent as the multipart field `file`, with each property of `body` as a text field. */
  file?: FileContent;
  /** As `file`, for several files, by multipart field name. */
  files?: Record<string, FileContent>;
  /** With `file`, the result's `data` is a `FileContent`. */
  responseType?: 'json' | 'file';
  /** The approximate size of a large download, which extends the timeout. */
  expectedBytes?: number;
}

export type ApiResult =
  { data: unknown; error?: undefined } | { data?: undefined; error: ApiError };

const REQUEST_ID_HEADER = 'soglia-request-id';
const REQUEST_TIMEOUT_MS = 30_000;
const FILE_TRANSFER_TIMEOUT_MS = 120_000;
/** 400 kbit/s, the slowest connection on which a large file still completes. */
const MIN_BYTES_PER_MS = 50;

function getTimeoutMs({ file, files, responseType, expectedBytes = 0 }: ApiRequest): number {
  if (!file && !files && responseType !== 'file') return REQUEST_TIMEOUT_MS;
  const sizeBytes = file ? (file.base64.length * 3) / 4 : expectedBytes;
  return Math.max(FILE_TRANSFER_TIMEOUT_MS, Math.ceil(sizeBytes / MIN_BYTES_PER_MS));
}

/** Sends one HTTP request. A refusal or a network failure is a result, not an exception. */
export async function sendRequest(
  services: Services,
  request: ApiRequest,
  bearerToken: string | null,
): Promise<ApiResult> {
  const isDownload = request.responseType === 'file';
  const files = request.file ? { file: request.file } : request.files;
  const config: AxiosRequestConfig = {
    adapter: services.httpAdapter,
    baseURL: services.apiUrl,
    // A URL from a record must not send the token to another host.
    allowAbsoluteUrls: false,
    url: request.url,
    method: request.method,
    params: request.params,
    paramsSerializer: { indexes: null },
    headers: {
      ...request.headers,
      Authorization: bearerToken && `Bearer ${bearerToken}`,
      // The system's HTTP cache is unencrypted and outlasts a sign-out.
      'Cache-Control': isDownload ? 'no-store' : undefined,
    },
    data: request.body,
    responseType: isDownload ? 'arraybuffer' : undefined,
    timeout: getTimeoutMs(request),
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  };
  if (!files) return executeRequest(config);

  const form = new FormData();
  for (const [name, value] of Object.entries(request.body ?? {})) form.append(name, String(value));
  const releaseCallbacks = Object.entries(files).map(([name, file]) =>
    services.uploadEncoder.appendFile(form, name, file),
  );
  const headers = { ...config.headers, 'Content-Type': 'multipart/form-data' };
  return executeRequest({ ...config, headers, data: form }).finally(() =>
    releaseCallbacks.forEach((releaseFile) => releaseFile()),
  );
}

async function executeRequest(config: AxiosRequestConfig): Promise<ApiResult> {
  try {
    return parseResponse(await axios.request(config), config.responseType === 'arraybuffer');
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const isTimeout = error.code === AxiosError.ETIMEDOUT;
    return { error: createClientError(isTimeout ? 'timeout' : 'network_error') };
  }
}

function parseResponse({ status, headers, data }: AxiosResponse, isBinary: boolean): ApiResult {
  const requestId = headers[REQUEST_ID_HEADER];
  // A proxy or a captive portal answered instead of our server.
  if (!requestId) return { error: createClientError('network_error') };

  if (status >= 400) {
    const body = isBinary ? JSON.parse(new TextDecoder().decode(data)) : data;
    const { code = 'unexpected_error', fields = {} } = body;
    const retryAfterSeconds = Number(headers['retry-after']) || null;
    return { error: { status, code, fields, requestId, retryAfterSeconds } };
  }
  if (!isBinary) return { data: status === 204 ? null : data };
  const base64 = fromByteArray(new Uint8Array(data));
  return { data: { base64, mimeType: String(headers['content-type']) } satisfies FileContent };
}
