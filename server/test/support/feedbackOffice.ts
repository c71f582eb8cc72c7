import { createUser } from './factories.js';
import { startLiveOffice } from './liveOffice.js';

/** A live office with shortcuts for the feedback API. */
export async function startFeedbackOffice(options = {}) {
  const office = await startLiveOffice(options);
  const { server, site, space, occupantClient, managerClient } = office;
  const fetchThread = async (id, client = managerClient) =>
    (await client.get(`/feedback/${id}`)).body;

  return {
    ...office,
    fetchThread,
    createColleagueClient: overrides => server.createClient(createUser(server, site, overrides)),
    fetchMessageBodies: async (id, client = occupantClient) =>
      (await client.get(`/feedback/${id}/messages`)).body.map(({ body }) => body),
    applySuggestion: ({ suggestion }) => managerClient.post(`/suggestions/${suggestion.id}/apply`),

    /** Sends feedback, and returns the thread as the manager sees it. */
    async sendFeedback(draft = {}, client = occupantClient) {
      const { body } = await client
        .post('/feedback')
        .send({ spaceId: space.id, kind: 'hot', ...draft })
        .expect(200);
      return fetchThread(body.id);
    },

    uploadAttachment: (content, filename, fields = {}) =>
      occupantClient
        .post('/feedback')
        .field({ spaceId: space.id, kind: 'hot', ...fields })
        .attach('attachment', content, { filename }),
  };
}
