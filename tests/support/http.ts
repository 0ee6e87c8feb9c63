import { createHmac, randomUUID } from 'node:crypto';

import { LOCAL_JWT_SECRET } from '../../scripts/test/functionSecrets';
import { localSupabase } from '../../scripts/test/localSupabase';
import { issueCode } from './operator';

export const local = localSupabase();

/** A plain HTTP request with the app's key, as anyone who has the app could make it. */
export async function request(path, { body, method = body ? 'POST' : 'GET', token } = {}) {
  const response = await fetch(`${local.url}/${path}`, {
    method,
    body: typeof body === 'object' ? JSON.stringify(body) : body,
    headers: {
      apikey: local.anonKey,
      authorization: `Bearer ${token ?? local.anonKey}`,
      'content-type': 'application/json',
    },
  });
  const text = await response.text();
  return { status: response.status, body: text && JSON.parse(text) };
}

export const invoke = (name, body) => request(`functions/v1/${name}`, { method: 'POST', body });

export const statusOf = (id, token) =>
  request('rest/v1/rpc/location_status', { body: { location_id: id }, token });

export const readTable = (table, id, token) =>
  request(`rest/v1/${table}?location_id=eq.${encodeURIComponent(id)}`, { token });

export const signIn = (locationId, code, deviceId = randomUUID()) =>
  invoke('location-sign-in', { locationId, code, deviceId });

export const tokenFor = async (id) => (await signIn(id, await issueCode(id))).body.token;

export const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

export function signToken(claims, secret = LOCAL_JWT_SECRET) {
  const content = [{ alg: 'HS256', typ: 'JWT' }, claims]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${content}.${createHmac('sha256', secret).update(content).digest('base64url')}`;
}
