/** @typedef {import('./schema').components['schemas']} Schemas */

export function createAccountsApi(client) {
  return {
    /** @type {(body: Schemas['Registration']) => Promise<Schemas['Session']>} */
    registerCompany: body => client.postAnonymously('/auth/register', body),

    /** @type {(body: Schemas['Join']) => Promise<Schemas['Session']>} */
    joinCompany: body => client.postAnonymously('/auth/join', body),

    /** @type {(body: Schemas['PasswordChange']) => Promise<Schemas['Session']>} */
    changePassword: body =>
      client.postAnonymously('/auth/change-password', body),

    /** @type {(body: Schemas['PasswordReset']) => Promise<Schemas['Session']>} */
    resetPassword: body => client.postAnonymously('/auth/reset-password', body),

    /** @type {(body: Schemas['Credentials']) => Promise<Schemas['Session']>} */
    signIn: body => client.postAnonymously('/auth/login', body),

    /** @type {(refreshToken: string) => Promise<Schemas['Session']>} */
    refreshSession: refreshToken =>
      client.postAnonymously('/auth/refresh', {refreshToken}),

    revokeSession: refreshToken =>
      client.postAnonymously('/auth/logout', {refreshToken}),

    checkHealth: serverUrl =>
      client.sendRequest({method: 'get', url: '/health', baseURL: serverUrl}),
  };
}
