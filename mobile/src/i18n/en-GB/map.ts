export const map = {
  credit: '© OpenStreetMap contributors',
  routeOnly: 'Only route checked',
  notKept: 'No connection, and this area is not in a downloaded region',
} as const;
