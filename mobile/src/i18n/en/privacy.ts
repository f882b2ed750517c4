export const privacy = {
  title: 'Privacy',
  promise: { title: 'No tracking. No ads.' },
  erase: {
    done: 'Everything was erased from this device.',
    failed: 'Some data couldn’t be erased. Please try again.',
  },
};
