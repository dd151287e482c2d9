export default {
  storage: {
    unreadable: {
      title: 'Your data couldn’t be opened',
      text: 'Nothing has been erased. Check that there is free space on this device, then retry.',
    },
    newer: {
      title: 'This app needs an update',
      text: 'Your data was saved by a newer version. Nothing has been erased; update the app to open it.',
    },
    otherTab: {
      title: 'Already open in another tab',
      text: 'The planner runs in one tab at a time. Close the other tab, then retry.',
    },
  },
  failures: {
    scrub: 'Your data is deleted, but its file couldn’t be cleaned. Free some space and delete again.',
  },
  settings: {
    data: {
      title: 'Your data',
      where: 'Everything is stored on this device. Uninstalling the app deletes it.',
      deleteAll: 'Delete all data',
      first: {
        title: 'Delete all data?',
        message: 'Everything in this app will be erased. Your phone’s calendar is left as it is.',
      },
      second: {
        title: 'Delete everything for good?',
        message: 'This is the last step. It cannot be undone.',
      },
    },
  },
};
