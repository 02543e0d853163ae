export const exporting = {
  export: '导出',
};
