import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { getRandomValues } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { errorBodySchema, IDEMPOTENCY_HEADER } from '#contract';
import { ApiError } from './errors';
import { i18n } from './i18n';
import { serverUrl } from './serverUrl';

const TIMEOUT_MS = 60_000;

let credentials: { token: string; onRejected: () => void } | undefined;

export function setCredentials(next: typeof credentials) {
  credentials = next;
}

export const sessionToken = () => credentials?.token;

export const authHeaders = (): Record<string, string> =>
  credentials ? { Authorization: `Bearer ${credentials.token}` } : {};

const client = axios.create({ baseURL: serverUrl, timeout: TIMEOUT_MS });

export async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const sentWith = credentials;
  try {
    const headers = { 'Accept-Language': i18n.language, ...authHeaders(), ...config.headers };
    return (await client.request<Answer>({ ...config, headers })).data;
  } catch (error) {
    if (!isAxiosError(error) || error.code === 'ERR_CANCELED') throw error;
    const status = error.response?.status;
    // A late answer to an earlier session must not end the current one.
    if (status === 401 && sentWith === credentials) sentWith?.onRejected();
    throw new ApiError(status, errorBodySchema.safeParse(error.response?.data).data);
  }
}

/** Each call resolves to the answer's body, or rejects with an `ApiError`. */
export const api = {
  get: <Answer>(url: string, config?: AxiosRequestConfig) => request<Answer>({ ...config, url }),
  post: <Answer = void>(url: string, data?: unknown, config?: AxiosRequestConfig) =>
    request<Answer>({ ...config, method: 'POST', url, data: data ?? {} }),
  put: <Answer = void>(url: string, data?: unknown) =>
    request<Answer>({ method: 'PUT', url, data: data ?? {} }),
  patch: <Answer = void>(url: string, data: unknown) => request<Answer>({ method: 'PATCH', url, data }),
  delete: <Answer = void>(url: string, config?: AxiosRequestConfig) =>
    request<Answer>({ ...config, method: 'DELETE', url }),
};

/** A UUID. Browsers withhold `randomUUID` on plain HTTP, such as from a server on the home network. */
export const newId = (): string => uuid({ random: getRandomValues(new Uint8Array(16)) });

export const idempotent = (key: string): AxiosRequestConfig => ({ headers: { [IDEMPOTENCY_HEADER]: key } });
