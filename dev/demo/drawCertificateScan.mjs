import {createRequire} from 'node:module';

const sharp = createRequire(new URL('../../backend/', import.meta.url))(
  'sharp',
);

const TITLE_BY_TYPE = {
  business_licence: '营业执照',
  registration: '产品注册证',
  institution_permit: '医疗机构执业许可证',
  device_trading_permit: '医疗器械经营许可证',
  device_trading_filing: '第二类医疗器械经营备案凭证',
  drug_trading_permit: '药品经营许可证',
};

/** Resolves to the JPEG of a fictional A4 page, stamped as a sample. */
export function drawCertificateScan(certificate, ownerName) {
  const {type, number, issuer, validFrom, validTo} = certificate;
  const lines = [
    `编号：${number}`,
    `名称：${ownerName}`,
    `发证部门：${issuer}`,
    `生效日期：${validFrom}`,
    `有效期至：${validTo ?? '长期'}`,
  ].map(
    (line, index) => `<text x="110" y="${350 + index * 78}">${line}</text>`,
  );
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="840" height="1188"
      font-family="serif" font-size="27" fill="#26221A">
      <rect width="840" height="1188" fill="#FBF7EA"/>
      <g fill="none" stroke="#B08D3C">
        <rect x="34" y="34" width="772" height="1120" stroke-width="10"/>
        <rect x="54" y="54" width="732" height="1080" stroke-width="2"/>
      </g>
      <text x="420" y="210" font-size="46" font-weight="bold" text-anchor="middle">${TITLE_BY_TYPE[type]}</text>
      ${lines.join('')}
      <circle cx="620" cy="960" r="95" fill="none" stroke="#C8322B" stroke-width="6"/>
      <text x="620" y="980" font-size="56" fill="#C8322B" text-anchor="middle">样本</text>
    </svg>`;
  return sharp(Buffer.from(svg.trim())).jpeg().toBuffer();
}
