export const search = {
  placeholder: 'Search all trips',
  idle: {
    title: 'Find anything, offline',
    message: 'Try a name, an address or part of a confirmation number.',
  },
  empty: { title: 'Nothing found', message: 'Check the spelling, or try fewer words.' },
  groups: {
    trip: 'Trips',
    stop: 'Stops',
    card: 'Cards',
    document: 'Documents',
    expense: 'Expenses',
    packingItem: 'Packing',
  },
  showMore: 'Show more',
};
