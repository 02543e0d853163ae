import {MAX_PAGE_SIZE} from './resourceApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createTeamApi(client) {
  return {
    /** @type {() => Promise<{items: Schemas['Invite'][]}>} */
    listPendingInvites: () =>
      client.get('/invites', {
        isPending: true,
        sort: 'newest',
        limit: MAX_PAGE_SIZE,
      }),

    /** @type {(body: Schemas['InviteCreate']) => Promise<Schemas['Invite']>} */
    createInvite: body => client.post('/invites', body),

    /** @type {(id: string, body: {opId: string}) => Promise<Schemas['Invite']>} */
    revokeInvite: (id, body) => client.post(`/invites/${id}/revoke`, body),

    /** @type {(userId: string, body: {opId: string}) => Promise<Schemas['ResetCode']>} */
    issueResetCode: (userId, body) =>
      client.post(`/users/${userId}/reset-code`, body),

    /** @type {(body: Schemas['ProfileUpdate']) => Promise<Schemas['User']>} */
    updateProfile: body => client.patch('/profile', body),

    /** @type {(body: Schemas['CompanyUpdate']) => Promise<Schemas['Company']>} */
    updateCompany: body => client.patch('/company', body),

    /** @type {(body: Schemas['HandOver']) => Promise<void>} */
    handOverRecords: body => client.post('/hand-overs', body),
  };
}
