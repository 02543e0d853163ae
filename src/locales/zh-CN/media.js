export const media = {
  choose: '选择图片',
  remove: '移除',
  previous: '上一张',
  next: '下一张',
  zoomIn: '放大',
  zoomOut: '缩小',
  fullSizeFailed: '原图加载失败',
  limitReached: '最多可添加{{maxCount}}张图片。',
  problems: {
    denied: '未获得相机权限',
    unavailable: '相机不可用，请改为选择图片。',
    unreadable: '无法打开该文件，请选择 JPEG 或 PNG 图片。',
  },
  scan: {
    title: '扫描件',
    take: '扫描证照',
    takeAnother: '再扫一页',
    position: '第{{number}}页，共{{total}}页',
    deniedMessage: '无法拍照扫描证照，仍可选择图片或手动填写。',
  },
  photo: {
    title: '产品照片',
    take: '拍照',
    takeAnother: '再拍一张',
    position: '第{{number}}张，共{{total}}张',
    deniedMessage: '无法拍摄标签和包装，仍可选择图片或直接保存。',
  },
};
