/** @typedef {import('./schema').components['schemas']} Schemas */

export default function createAccountService(client) {
  return {
    requestCode: (email) => client.post('/auth/request-code', { email }),
    /** @returns {Promise<Schemas['SignInResult']>} */
    verifyCode: (email, code) => client.post('/auth/verify', { email, code }),
    signOut: () => client.post('/auth/sign-out'),
    /** @returns {Promise<Schemas['User']>} */
    getUser: () => client.get('/me'),
    /** @param {Schemas['UserUpdate']} update */
    updateUser: (update) => client.patch('/me', update),
    requestDeletion: () => client.post('/me/delete-request'),
  };
}
