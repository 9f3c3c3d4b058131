/** @import { Query, Schemas } from './client' */
import { api, buildQuery } from './client';

/** @returns {Query<'Page_IdentityReviewSummary'>} */
export const buildReviewsQuery = (params) => buildQuery('/identity-reviews', params);

/** @returns {Query<'IdentityReview'>} */
export const buildReviewQuery = (reviewId) => buildQuery(`/identity-reviews/${reviewId}`);

/** @param {Schemas['ReviewPhoto']} photo */
export const getPhotoUrl = (reviewId, photo) =>
  api.getUri({ url: `/identity-reviews/${reviewId}/photos/${photo}` });

export const approveReview = (reviewId) => api.post(`/identity-reviews/${reviewId}/approve`);

export const rejectReview = (reviewId, reason) =>
  api.post(`/identity-reviews/${reviewId}/reject`, { reason });
