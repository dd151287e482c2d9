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
    damaged: {
      title: 'Your data is damaged',
      text: 'Restore a backup, or start afresh. Either way the damaged file is set aside, not erased.',
    },
    partlyDamaged: 'Part of your data is damaged, so this can’t be shown. Restore a backup, or start afresh.',
    steps: {
      deleteAll: {
        title: 'Delete all data?',
        message:
          'Everything in this app will be erased. Your phone’s calendar is left as it is, and so are your backup files.',
        action: 'Delete',
      },
      deleteForGood: {
        title: 'Delete everything for good?',
        message: 'This is the last step. It cannot be undone.',
        action: 'Delete',
      },
      afresh: {
        title: 'Start afresh?',
        message:
          'The app will start empty. Its present file is set aside on this device, in place of what an earlier restore kept.',
        action: 'Start afresh',
      },
      takeBack: {
        title: 'Take back the last restore?',
        message:
          'The data that it replaced comes back. What you have now is kept, in case you change your mind.',
        action: 'Restore',
      },
      redo: {
        title: 'Return to the restored data?',
        message: 'It comes back as you left it. What you have now is kept, in case you change your mind.',
        action: 'Restore',
      },
    },
  },
  failures: {
    backup: 'Couldn’t save the backup. Try again, or choose another folder.',
    restore: 'Couldn’t restore. Nothing was changed; try again.',
    tidy: 'A working copy of your data couldn’t be removed from this device.',
    damaged: 'Your data is damaged, so that failed. You can restore a backup in Settings.',
  },
  settings: {
    data: {
      title: 'Your data',
      deleteAll: 'Delete all data',
      where:
        'Everything is stored on this device, and uninstalling the app deletes it. A backup is one file that holds it all. It is not encrypted, so keep it somewhere private.',
    },
  },
  backup: {
    save: 'Save a backup',
    saved: 'Backup saved',
    downloaded: 'Backup saved to your downloads',
    never: 'No backup yet',
    last: 'Last backup: %{when}',
    daily: 'Automatic daily backup',
    dailyHint:
      'Each day that you open the app, a copy goes to a folder that you choose. The latest seven are kept. Only a folder that is copied elsewhere outlives this phone.',
    folderGone: 'Daily backups have stopped: their folder has gone.',
    chooseFolder: 'Choose a folder',
    suggestion: 'Your data has no backup.',
    restore: 'Restore a backup',
    checking: 'Checking the file…',
    restored: 'Backup restored',
    takeBack: 'Take back the last restore',
    redo: 'Return to the restored data',
    confirm: {
      title: 'Restore this backup?',
      message:
        'It was saved on %{day} at %{time}, and holds %{holdings}.\n\nIt replaces everything in the app.',
      action: 'Restore',
    },
    holds: {
      tasks: {
        one: '%{count} task',
        other: '%{count} tasks',
      },
      routines: {
        one: '%{count} repeating task',
        other: '%{count} repeating tasks',
      },
      quests: {
        one: '%{count} quest',
        other: '%{count} quests',
      },
      dreams: {
        one: '%{count} dream',
        other: '%{count} dreams',
      },
      events: {
        one: '%{count} event',
        other: '%{count} events',
      },
      recipes: {
        one: '%{count} recipe',
        other: '%{count} recipes',
      },
      extras: {
        one: '%{count} shopping item',
        other: '%{count} shopping items',
      },
      workouts: {
        one: '%{count} workout',
        other: '%{count} workouts',
      },
      weights: {
        one: '%{count} weight',
        other: '%{count} weights',
      },
      nothing: 'only settings',
    },
    refused: {
      empty: 'This file is empty. Nothing was changed.',
      cut: 'This file is cut short or damaged. Nothing was changed; try another copy.',
      foreign: 'This file is not a backup of this app. Nothing was changed.',
      encoding: 'This file was saved in another encoding. Nothing was changed; save it again as UTF-8.',
      unreadable: 'This file couldn’t be read as text. Nothing was changed.',
      newer: 'This backup was made by a newer version. Nothing was changed; update the app to restore it.',
      broken: 'This backup breaks the app’s rules in %{part}. Nothing was changed; try another copy.',
      tooLarge: 'This file is too large: a backup is at most %{max} MB. Nothing was changed.',
    },
    parts: {
      outline: 'its outline',
      settings: 'its settings',
      tasks: 'its tasks',
      goals: 'its quests or dreams',
      events: 'its events',
      food: 'its recipes, menus or shopping list',
      sport: 'its workouts',
      dashboard: 'its weights or calories',
    },
  },
};
