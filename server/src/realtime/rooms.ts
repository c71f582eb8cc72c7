export const getSiteRoom = (siteId: string) => `site:${siteId}`;
export const getManagerRoom = (siteId: string) => `managers:${siteId}`;
export const getUserRoom = (userId: string) => `user:${userId}`;
export const getSessionRoom = (tokenHash: string) => `session:${tokenHash}`;
