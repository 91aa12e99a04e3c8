const { randomUUID } = require('node:crypto');
const { openAsBlob } = require('node:fs');

const { SAMPLE_PHOTO } = require('./paths');

const HSR_LAYOUT = { lat: 12.9116, lng: 77.6389 };

const DEFAULT_LISTING = {
  type: 'flat',
  bedrooms: 2,
  furnishing: 'semi',
  facing: 'E',
  parking: 'car',
  description: 'Bright corner flat near the park.',
  rent: 20000,
  deposit: 40000,
  contactPhone: '98450 12345',
  ...HSR_LAYOUT,
};

function createCaller(serverUrl, token) {
  return async function callApi(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(serverUrl + path, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  };
}

/** A signed-in user's API calls, for setting up what a test does not do through the screens. */
function createApiUser(callApi, user) {
  async function uploadPhoto() {
    const form = new FormData();
    form.append('photo', await openAsBlob(SAMPLE_PHOTO, { type: 'image/png' }), 'photo.png');
    return callApi('POST', '/photos', form);
  }

  async function saveDraft(fields) {
    const photoIds = fields?.photoIds ?? [(await uploadPhoto()).id];
    return callApi('PUT', `/listings/${randomUUID()}`, { ...DEFAULT_LISTING, photoIds, ...fields });
  }

  return {
    ...user,
    callApi,
    uploadPhoto,
    saveDraft,
    publishListing: async (fields) => callApi('POST', `/listings/${(await saveDraft(fields)).id}/publish`),
    sendEnquiry: (listing, text) =>
      callApi('POST', '/conversations', { listingId: listing.id, message: { id: randomUUID(), text } }),
    sendMessage: (conversation, text) =>
      callApi('POST', `/conversations/${conversation.id}/messages`, { id: randomUUID(), text }),
  };
}

/** The server's public and /dev routes. */
function createApi(serverUrl) {
  const callApi = createCaller(serverUrl);
  const readCode = async (email) => (await callApi('GET', `/dev/mailbox?${new URLSearchParams({ email })}`)).code;

  async function signIn(email) {
    await callApi('POST', '/auth/request-code', { email });
    const { token, user } = await callApi('POST', '/auth/verify', { email, code: await readCode(email) });
    return createApiUser(createCaller(serverUrl, token), user);
  }

  async function createUser(displayName) {
    const user = await signIn(`${randomUUID().slice(0, 8)}@example.com`);
    return { ...user, ...(await user.callApi('PATCH', '/me', { displayName })) };
  }

  return {
    callApi,
    readCode,
    signIn,
    createUser,
    runJob: (name) => callApi('POST', `/dev/jobs/${name}`),
    listPushes: async (user) => (await callApi('GET', `/dev/pushes?userId=${user.id}`)).pushes ?? [],
    setListingExpiry: (listing, date) =>
      callApi('POST', `/dev/listings/${listing.id}/expiry?expiresAt=${date.toISOString()}`),
  };
}

module.exports = { createApi, HSR_LAYOUT };
