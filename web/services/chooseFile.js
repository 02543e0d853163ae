/** Opens the browser's file dialog and resolves to a FileResult. */
export function chooseFile({accept, capture}) {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  if (capture) {
    input.setAttribute('capture', capture);
  }
  return new Promise(resolve => {
    input.addEventListener('cancel', () => resolve({status: 'cancelled'}));
    input.addEventListener('change', () => {
      const [file] = input.files;
      const uri = URL.createObjectURL(file);
      resolve({
        status: 'ok',
        file: {uri, name: file.name, mimeType: file.type},
      });
    });
    input.click();
  });
}
