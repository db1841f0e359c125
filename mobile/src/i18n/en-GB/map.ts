export const map = {
  credit: '© OpenStreetMap contributors',
  notKept: 'No connection, and this area is not in a downloaded region',
} as const;
