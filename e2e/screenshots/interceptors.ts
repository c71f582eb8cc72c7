import type { Page, Route } from '@playwright/test';

export type Interceptor = (page: Page) => Promise<unknown>;

/** `endpoint` is a method and a path pattern, such as `GET /spaces/.+/readings`. */
function interceptEndpoint(endpoint: string, handleRoute: (route: Route) => unknown): Interceptor {
  const [method, path] = endpoint.split(' ');
  const pathPattern = new RegExp(`^${path}$`);
  return page =>
    page.route(
      url => pathPattern.test(url.pathname),
      route => (route.request().method() === method ? handleRoute(route) : route.fallback())
    );
}

export const withholdResponse = (endpoint: string) => interceptEndpoint(endpoint, () => undefined);

export const failResponse = (endpoint: string, status = 500, code = 'internal_error') =>
  interceptEndpoint(endpoint, route => route.fulfill({ status, json: { status, code } }));

export const replaceResponse = (endpoint: string, json: unknown) =>
  interceptEndpoint(endpoint, route => route.fulfill({ json }));

export const transformResponse = <Body>(endpoint: string, transformBody: (body: Body) => unknown) =>
  interceptEndpoint(endpoint, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });

/** Merges `getChanges(item)` into each item of a list response. */
export const patchItems = <Item>(endpoint: string, getChanges: (item: Item) => Partial<Item>) =>
  transformResponse<Item[]>(endpoint, items =>
    items.map(item => ({ ...item, ...getChanges(item) }))
  );

export const abortRequest = (endpoint: string) =>
  interceptEndpoint(endpoint, route => route.abort());
