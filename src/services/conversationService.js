/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createConversationService(client) {
  return {
    /** @returns {Promise<Schemas['ConversationPage']>} */
    listConversations: ({ listingId, cursor }) => client.get('/conversations', { params: { listingId, cursor } }),
    /** @returns {Promise<Schemas['Conversation']>} */
    getConversation: (conversationId) => client.get(`/conversations/${conversationId}`),
    /** @returns {Promise<Schemas['Conversation']>} */
    startConversation: (listingId, message) => client.post('/conversations', { listingId, message }),
    /** @returns {Promise<Schemas['MessagePage']>} */
    listMessages: (conversationId, before) =>
      client.get(`/conversations/${conversationId}/messages`, { params: { before } }),
    /** @returns {Promise<Schemas['Message']>} */
    sendMessage: (conversationId, message) => client.post(`/conversations/${conversationId}/messages`, message),
    markRead: (conversationId, sequence) => client.post(`/conversations/${conversationId}/read`, { sequence }),
    blockCounterpart: (conversationId) => client.put(`/conversations/${conversationId}/block`),
    unblockCounterpart: (conversationId) => client.delete(`/conversations/${conversationId}/block`),
    setLeadStatus: (conversationId, leadStatus) => client.patch(`/conversations/${conversationId}`, { leadStatus }),
    /** @returns {Promise<Schemas['LeadPage']>} */
    listLeads: ({ listingId, cursor }) => client.get('/leads', { params: { listingId, cursor } }),
    /** @returns {Promise<Schemas['LeadListingPage']>} */
    listLeadListings: (cursor) => client.get('/leads/listings', { params: { cursor } }),
    /** @returns {Promise<Schemas['Badges']>} */
    getBadges: () => client.get('/me/badges'),
  };
}
