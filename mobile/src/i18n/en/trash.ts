export const trash = { title: 'Recently deleted', subtitle: 'Kept for 30 days' };
