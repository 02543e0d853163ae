/** The `icon` and `tone` of a product's tile. */
export function getProductIcon({deviceClass, isColdChain, isSerialized}) {
  if (deviceClass === 'drug') {
    return {icon: 'pill', tone: 'success'};
  }
  if (isColdChain) {
    return {icon: 'snowflake', tone: 'info'};
  }
  if (isSerialized) {
    return {icon: 'monitor-dashboard', tone: 'info'};
  }
  return {icon: 'package-variant-closed', tone: 'accent'};
}
