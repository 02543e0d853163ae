/** @typedef {import('./schema').components['schemas']} Schemas */

// Covers uploading the largest file on a mobile network, and saving its rows.
const IMPORT_TIMEOUT_MS = 300_000;

export function getTemplateUrl(resource) {
  return `/imports/${resource}/template`;
}

export function createImportsApi(client) {
  return {
    /** @returns {Promise<Schemas['ImportResult']>} */
    uploadFile(resource, fields, {isDryRun, onProgress}) {
      const formData = new FormData();
      for (const [name, value] of Object.entries(fields)) {
        formData.append(name, value);
      }
      return client.uploadForm(`/imports/${resource}`, formData, {
        params: {dryRun: isDryRun},
        onProgress,
        timeout: IMPORT_TIMEOUT_MS,
      });
    },
  };
}
