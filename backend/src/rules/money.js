/** -123450 → "-1,234.50". */
export function formatYuan(fen) {
  const yuan = Math.floor(Math.abs(fen) / 100).toLocaleString('en-US');
  const fraction = String(Math.abs(fen) % 100).padStart(2, '0');
  return `${fen < 0 ? '-' : ''}${yuan}.${fraction}`;
}
