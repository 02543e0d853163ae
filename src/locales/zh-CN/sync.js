export const sync = {
  offline: '当前离线。',
  dataFrom: '数据更新于{{time}}。',
  waiting_other: '{{count}}项修改将在联网后同步。',
  queued: '待同步',
  refused: '未保存',
  savedOffline: '已保存在本机，联网后自动同步。',
};
