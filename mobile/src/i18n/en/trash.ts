export const trash = {
  title: 'Recently deleted',
  subtitle: 'Kept for 30 days',
  empty: {
    title: 'Nothing here',
    message: 'Whatever you delete waits here for 30 days, in case you need it back.',
  },
  restore: 'Restore',
  restoreLabel: 'Restore {{title}}',
  restored: '{{kind}} restored',
  recoveredTripName: 'Recovered trip',
  conflicts: {
    title: 'Edited on two devices',
    notice: 'This was also edited on another device. That version was kept too.',
    compare: 'Compare versions',
    current: 'Current',
    other: 'Other version',
    blank: 'Empty',
    deletedMessage: 'It was deleted on one device and edited on another.',
    minorMessage: 'They differ only in details such as order, location or who is included.',
    useOther: 'Use the other version',
    keepCurrent: 'Keep as it is',
  },
};
