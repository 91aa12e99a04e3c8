import { create, isCancel } from 'axios';

import ApiError from './ApiError';

export const REQUEST_TIMEOUT_MS = 15000;

/** An axios instance bound to one token. Calls resolve to the response body and reject with an ApiError. */
export function createClient({ apiUrl, token, onUnreachable, onUnauthenticated }) {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });

  client.interceptors.response.use(
    (response) => response.data,
    (axiosError) => {
      if (isCancel(axiosError)) throw axiosError;
      const error = ApiError.fromAxiosError(axiosError);
      if (error.code === 'unreachable') onUnreachable();
      if (error.status === 401) onUnauthenticated();
      throw error;
    },
  );
  return client;
}
