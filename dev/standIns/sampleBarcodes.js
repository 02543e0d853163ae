import {addDays} from 'date-fns/addDays';
import {format} from 'date-fns/format';

const GROUP_SEPARATOR = '\u001d';

function formatGs1Date(dayCount) {
  return format(addDays(new Date(), dayCount), 'yyMMdd');
}

/** GS1 element strings as a camera reports them, with dates relative to today. */
export function buildSampleBarcodes() {
  return [
    {
      label: 'Batch label',
      text: `010697123450001411${formatGs1Date(-30)}17${formatGs1Date(700)}10L2408A`,
    },
    {
      label: 'Serial number',
      text: `010697123450002111${formatGs1Date(-60)}10E0415${GROUP_SEPARATOR}21SN40718265`,
    },
    {
      label: 'Expired batch',
      text: `010697123450001417${formatGs1Date(-10)}10L2103C`,
    },
    {label: 'Batch in stock', text: '010697123450001410L2311B'},
    {label: 'Product code only', text: '0106971234500038'},
    {label: 'Second barcode', text: `17${formatGs1Date(900)}10G2409K`},
    {
      label: 'Unknown product',
      text: `010697123450004517${formatGs1Date(500)}10U2410`,
    },
  ];
}
