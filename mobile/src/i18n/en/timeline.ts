export const timeline = {
  freeDay: 'Free day',
  freeDays: 'Free days {{first}}–{{last}}',
  stayingAt: 'Staying at {{title}}',
};
