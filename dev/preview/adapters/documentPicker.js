const ACCEPTED_TYPES_BY_KIND = {
  pdf: '.pdf',
  spreadsheet: '.csv,.tsv,.txt,.xls,.xlsx',
  image: 'image/*',
};

export const documentPicker = {
  pickFile: ({ kind }) =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = ACCEPTED_TYPES_BY_KIND[kind];
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const [file] = input.files;
        resolve({
          uri: URL.createObjectURL(file),
          name: file.name,
          size: file.size,
        });
      };
      input.click();
    }),
};
