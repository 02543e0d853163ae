export function createMediaApi(client) {
  return {
    /** `variant` is `full` or `thumbnail`. Resolves to a data URI. */
    async downloadImage(key, variant) {
      const {base64, mimeType} = await client.downloadFile(`/media/${key}`, {
        variant,
      });
      return `data:${mimeType};base64,${base64}`;
    },
  };
}
