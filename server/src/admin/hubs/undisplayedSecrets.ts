import type { PageState } from '../http/pageState.js';

/**
 * Carries a new secret across the redirect to the hub's page, where reloading is harmless. Only the
 * session that created the secret can take it, and only once.
 */
export function createUndisplayedSecrets() {
  const entriesByHubId = new Map<string, { secret: string; csrfToken?: string }>();

  return {
    storeSecret({ csrfToken }: PageState, hubId: string, secret: string): void {
      entriesByHubId.set(hubId, { secret, csrfToken });
    },

    takeSecret({ csrfToken }: PageState, hubId: string): string | undefined {
      const entry = entriesByHubId.get(hubId);
      if (entry?.csrfToken !== csrfToken) return undefined;
      entriesByHubId.delete(hubId);
      return entry?.secret;
    },
  };
}
