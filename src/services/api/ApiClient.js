import {create as createHttpClient} from 'apisauce';
import {Buffer} from 'buffer';
import {ApiError} from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
// Covers building the largest export, and receiving it on a mobile network.
const DOWNLOAD_TIMEOUT_MS = 120_000;
// The codes of axios's XMLHttpRequest adapter and of its fetch adapter.
const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function hasContentType(response, mediaType) {
  return Boolean(response.headers?.['content-type']?.startsWith(mediaType));
}

function getJsonBody(response, config) {
  if (!hasContentType(response, 'application/json')) {
    return null;
  }
  return config.responseType === 'arraybuffer'
    ? JSON.parse(Buffer.from(response.data).toString())
    : response.data;
}

function createResponseError(response, config) {
  const serverError = getJsonBody(response, config)?.error;
  if (serverError?.code) {
    const {code, message, details} = serverError;
    return new ApiError(code, message, {details, status: response.status});
  }
  return new ApiError(
    TIMEOUT_CODES.includes(response.originalError?.code)
      ? 'timeout'
      : 'unreachable',
    `${config.method} ${config.url} got no API response: ${response.problem}`,
  );
}

/** Sends requests with the access token. Every method rejects with an ApiError. */
export class ApiClient {
  /** `refreshAccessToken` resolves to a new token, and is shared by concurrent callers. */
  constructor({getServerUrl, getAccessToken, refreshAccessToken, headers}) {
    this.http = createHttpClient({headers, timeout: REQUEST_TIMEOUT_MS});
    this.getServerUrl = getServerUrl;
    this.getAccessToken = getAccessToken;
    this.refreshAccessToken = refreshAccessToken;
  }

  async sendRequest(config) {
    const response = await this.http.any({
      baseURL: this.getServerUrl(),
      ...config,
    });
    // A captive portal answers any request with 200 and a web page.
    if (!response.ok || hasContentType(response, 'text/html')) {
      throw createResponseError(response, config);
    }
    return response;
  }

  sendWithToken(config, accessToken) {
    return this.sendRequest({
      ...config,
      headers: {...config.headers, Authorization: `Bearer ${accessToken}`},
    });
  }

  async sendAuthorizedRequest(config) {
    const accessToken =
      this.getAccessToken() ?? (await this.refreshAccessToken());
    try {
      return await this.sendWithToken(config, accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      const currentToken = this.getAccessToken();
      const isRefreshed = currentToken !== null && currentToken !== accessToken;
      return this.sendWithToken(
        config,
        isRefreshed ? currentToken : await this.refreshAccessToken(),
      );
    }
  }

  async get(url, params) {
    return (await this.sendAuthorizedRequest({method: 'get', url, params}))
      .data;
  }

  async post(url, data) {
    return (await this.sendAuthorizedRequest({method: 'post', url, data})).data;
  }

  async patch(url, data) {
    return (await this.sendAuthorizedRequest({method: 'patch', url, data}))
      .data;
  }

  async postAnonymously(url, data) {
    return (await this.sendRequest({method: 'post', url, data})).data;
  }

  /** `onProgress` receives the uploaded fraction, 0 to 1. */
  async uploadForm(
    url,
    formData,
    {params, onProgress, timeout = REQUEST_TIMEOUT_MS} = {},
  ) {
    const response = await this.sendAuthorizedRequest({
      method: 'post',
      url,
      params,
      timeout,
      data: formData,
      headers: {'Content-Type': 'multipart/form-data'},
      onUploadProgress:
        onProgress && (event => onProgress(event.progress ?? 0)),
    });
    return response.data;
  }

  /** @returns {Promise<import('../deviceServices').FileContent>} */
  async downloadFile(url, params, data) {
    const response = await this.sendAuthorizedRequest({
      method: data ? 'post' : 'get',
      url,
      timeout: DOWNLOAD_TIMEOUT_MS,
      params,
      data,
      responseType: 'arraybuffer',
    });
    return {
      base64: Buffer.from(response.data).toString('base64'),
      mimeType: response.headers['content-type'],
    };
  }
}
