import axios, { AxiosError } from 'axios';

/** Return this from a route to answer with an error status. */
export class ErrorResponse {
  constructor(status, body = { code: 'error', message: `Refused with ${status}` }) {
    this.status = status;
    this.body = body;
  }
}

/** Return this from a route to fail with no response, as a lost connection does. */
export const NETWORK_FAILURE = Symbol('network failure');

const parseBody = (data) => (typeof data === 'string' ? JSON.parse(data) : data);

/**
 * Answers axios from `routes`, keyed like 'GET /me'. A route is a response body, or a function of
 * `{ body, params, headers }` that returns one. Any other request is a 404.
 */
export function installFakeServer(routes) {
  const server = {
    routes: { 'GET /healthz': {}, ...routes },
    requests: [],
    listRequests: (route) => server.requests.filter((request) => request.route === route),
  };

  axios.defaults.adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url.replace(/^https?:\/\/[^/]+/, '')}`;
    const request = { route, body: parseBody(config.data), params: config.params, headers: config.headers };
    server.requests.push(request);

    const handler = route in server.routes ? server.routes[route] : new ErrorResponse(404);
    const result = typeof handler === 'function' ? await handler(request) : handler;
    if (result === NETWORK_FAILURE) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    if (result instanceof ErrorResponse) {
      const response = { status: result.status, data: result.body, headers: {} };
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return { status: 200, data: result, headers: {}, config };
  };
  return server;
}
