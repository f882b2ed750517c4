export const gallery = {
  add: 'Add photos',
  emptyTitle: 'No photos yet',
  emptyMessage: 'Photos on this trip’s cards gather here, along with any you add.',
  photoCount_one: '{{count}} photo',
  photoCount_other: '{{count}} photos',
  cover: 'Cover',
  setCover: 'Set as cover',
  removeCover: 'Remove as cover',
  openCard: 'Open card',
  delete: 'Delete photo',
};
