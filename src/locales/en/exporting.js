export const exporting = {
  export: 'Export',
};
