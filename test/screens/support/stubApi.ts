import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

interface StubResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

type RequestHandler = (request: InternalAxiosRequestConfig) => StubResponse | Promise<StubResponse>;

/** Replaces axios's transport. Each path answers its body with 200; any other path answers 503. */
export function installStubApi(bodiesByPath: Record<string, unknown> = {}) {
  const handlersByPath = new Map<string, RequestHandler>(
    Object.entries(bodiesByPath).map(([path, body]) => [path, () => ({ body })]),
  );
  const requests: InternalAxiosRequestConfig[] = [];

  axios.defaults.adapter = async (request) => {
    requests.push(request);
    const handleRequest = handlersByPath.get(request.url ?? '');
    const {
      status = 200,
      body,
      headers = {},
    }: StubResponse = (await handleRequest?.(request)) ?? {
      status: 503,
    };
    const response = { status, statusText: '', data: body, headers, config: request };
    if (!request.validateStatus?.(status)) {
      throw new AxiosError(`Stub status=${status}`, undefined, request, undefined, response);
    }
    return response;
  };

  return {
    requests,
    setHandler: (path: string, handleRequest: RequestHandler) =>
      handlersByPath.set(path, handleRequest),
    setBody: (path: string, body: unknown) => handlersByPath.set(path, () => ({ body })),
    failPath: (path: string) => handlersByPath.delete(path),
  };
}

export type StubApi = ReturnType<typeof installStubApi>;
