import type { PhotoFile } from './photos';

/** A change that an older app or server would misread gets a new version. */
export const API_ROOT = '/api/v1';

/** All are POST with a JSON body, except where noted. */
export const paths = {
  requestCode: `${API_ROOT}/auth/code`,
  verifyCode: `${API_ROOT}/auth/verify`,
  signInWithPassword: `${API_ROOT}/auth/sign-in`,
  setPassword: `${API_ROOT}/auth/password`,
  proveServer: `${API_ROOT}/auth/proof`,
  /** No body. */
  renew: `${API_ROOT}/auth/renew`,
  /** No body. */
  signOut: `${API_ROOT}/auth/sign-out`,
  /** GET and DELETE. */
  account: `${API_ROOT}/account`,
  push: `${API_ROOT}/sync/push`,
  pull: `${API_ROOT}/sync/pull`,
  /** GET. */
  missingPhotos: `${API_ROOT}/photos/missing`,
} as const;

/** PUT and GET, with the JPEG as the body. */
export function photoPath({ id, variant }: Record<keyof PhotoFile, string>): string {
  return `${API_ROOT}/photos/${id}/${variant}`;
}
