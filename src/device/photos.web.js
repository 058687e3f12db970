export function pickPhoto() {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/jpeg,image/png,image/webp';
  return new Promise(resolve => {
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      resolve(file ? {body: file, type: file.type} : null);
    };
    input.click();
  });
}
