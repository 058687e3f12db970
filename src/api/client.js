import axios from 'axios';
import i18next from 'i18next';
import {deviceId} from '../device/ids';
import {serverUrl} from '../device/serverUrl';
import {expireSignIn, getAccount} from './account';

export const api = axios.create({baseURL: serverUrl, timeout: 15000});

const bearer = () => getAccount() && `Bearer ${getAccount().token}`;

api.interceptors.request.use(request => {
  request.headers.set({
    Authorization: bearer(),
    'Accept-Language': i18next.resolvedLanguage,
    'X-Device-Id': deviceId(),
  });
  return request;
});

api.interceptors.response.use(undefined, error => {
  // A late 401 for an older token must not end a newer sign-in.
  if (
    error.response?.status === 401 &&
    error.config.headers.Authorization === bearer()
  ) {
    expireSignIn();
  }
  throw error;
});

// Answers with the body alone.
export const call = async (method, url, data, options) =>
  (await api.request({method, url, data, ...options})).data;

// A query's GET, which takes the page's cursor when the query has pages.
export const getPage = (url, params, {signal, pageParam}) =>
  call('get', url, undefined, {params: {...params, cursor: pageParam}, signal});
