export const timeline = {
  empty: {
    title: 'Nothing planned yet',
    message: 'Pick a day above to add a card. Every card with a date shows up here, in order.',
  },
  freeDay: 'Free day',
  freeDays: 'Free days {{first}}–{{last}}',
  stayingAt: 'Staying at {{title}}',
};
