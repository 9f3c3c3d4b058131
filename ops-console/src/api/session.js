/** @import { Query, Schemas } from './client' */
import { api, buildQuery } from './client';

/** @returns {Promise<Schemas['StaffMember'] | null>} Null when nobody is signed in. */
export async function findCurrentMember() {
  try {
    return await api.get('/me');
  } catch (error) {
    if (error.status === 401) return null;
    throw error;
  }
}

/** @param {Schemas['StaffCredentials']} credentials */
export const startSignIn = (credentials) => api.post('/auth/password', credentials);

/** @param {Schemas['StaffVerification']} verification */
export const completeSignIn = (verification) => api.post('/auth/verify', verification);

export const signOut = () => api.delete('/auth/session');

/** @param {Schemas['StaffPasswordChange']} change */
export const changePassword = (change) => api.put('/me/password', change);

/** @returns {Query<'QueueCounts'>} */
export const buildQueueCountsQuery = () => buildQuery('/queue-counts');
