export async function fetchBlob(url) {
  const response = await fetch(url);
  return response.blob();
}

export async function fetchDataUrl(url) {
  const blob = await fetchBlob(url);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}
